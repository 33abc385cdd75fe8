import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ErrorBoundary from "../components/common/ErrorBoundary";
import Icon from "../components/common/Icon";
import Camera from "../screens/Camera";
import { colors, sizes } from "../theme";
import { TabLabel } from "./Tabs.styles";

const Tab = createBottomTabNavigator();

const tab = (icon, label) => ({
  tabBarButtonTestID: `tab-${label.toLowerCase()}`,
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ focused, color }) => <Icon name={focused ? icon : `${icon}-outline`} color={color} />,
  tabBarLabel: ({ color }) => <TabLabel $color={color}>{label}</TabLabel>,
});

const guarded = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

export default function Tabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={guarded}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: sizes.tabBar + bottom },
      }}
    >
      <Tab.Screen name="Camera" component={Camera} options={tab("camera", "Camera")} />
      <Tab.Screen
        name="Poses"
        getComponent={() => require("../screens/Poses").default}
        options={tab("body", "Poses")}
      />
      <Tab.Screen
        name="Shots"
        getComponent={() => require("../screens/Shots").default}
        options={tab("images", "Shots")}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => require("../screens/Settings").default}
        options={tab("settings", "Settings")}
      />
    </Tab.Navigator>
  );
}
