import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Toasts from "./components/common/Toasts";
import AppProvider from "./context/AppProvider";
import { showToast } from "./context/toast";
import Navigation from "./navigation/Navigation";
import { colors } from "./theme";

const fontFiles = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

export default function App({ devices, initialState }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ground }}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <AppProvider devices={devices} notify={showToast}>
          {(fontsLoaded || fontError) && <Navigation initialState={initialState} />}
        </AppProvider>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
