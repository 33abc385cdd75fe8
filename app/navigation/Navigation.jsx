import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import ErrorBoundary from "../components/common/ErrorBoundary";
import { colors, motion } from "../theme";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.ground,
    card: colors.ground,
    text: colors.text,
    border: colors.border,
  },
};

const fullScreen = { presentation: "fullScreenModal" };
const sheet = {
  presentation: "transparentModal",
  animation: "fade",
  animationDuration: motion.fade,
  contentStyle: { backgroundColor: colors.clear },
};
// A viewer animates itself, out of the thumbnail that opened it.
const viewer = { ...sheet, animation: "none" };
// A new custom pose opens above its shot's viewer, where iOS would turn a plain screen into a page sheet.
const detail = ({ navigation }) =>
  navigation.getState().routes.some(({ name }) => name === "ShotDetail") ? fullScreen : {};

// Loaded on first use, so that launch pays for the camera alone.
const screens = [
  { name: "PoseDetail", load: () => require("../screens/PoseDetail"), options: detail },
  { name: "EditShot", load: () => require("../screens/EditShot"), options: fullScreen },
  { name: "CustomPoseEditor", load: () => require("../screens/CustomPoseEditor"), options: fullScreen },
  { name: "PosePicker", load: () => require("../screens/PosePicker"), options: sheet },
  { name: "PoseFilters", load: () => require("../screens/PoseFilters"), options: sheet },
  { name: "Recipe", load: () => require("../screens/Recipe"), options: sheet },
  { name: "PoseViewer", load: () => require("../screens/PoseViewer"), options: viewer },
  { name: "ShotDetail", load: () => require("../screens/ShotDetail"), options: viewer },
];

const guarded = ({ children, navigation, route }) => (
  <ErrorBoundary onBack={route.name === "Tabs" ? undefined : () => navigation.goBack()}>
    {children}
  </ErrorBoundary>
);

export default function Navigation({ initialState }) {
  return (
    <NavigationContainer theme={theme} initialState={initialState} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={guarded} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {screens.map(({ name, load, options }) => (
          <Stack.Screen key={name} name={name} getComponent={() => load().default} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
