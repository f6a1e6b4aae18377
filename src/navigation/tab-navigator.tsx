import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TAB_ROLE, Touchable } from "@/components/ui/touchable";
import { HomeScreen } from "@/screens/home-screen";
import { KitchenScreen } from "@/screens/kitchen-screen";
import { SettingsScreen } from "@/screens/settings-screen";
import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS: { name: keyof TabRoutes; icon: IconName; selectedIcon: IconName }[] = [
  { name: "Home", icon: "home-variant-outline", selectedIcon: "home-variant" },
  { name: "Kitchen", icon: "fridge-outline", selectedIcon: "fridge" },
  { name: "Settings", icon: "cog-outline", selectedIcon: "cog" },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon, selectedIcon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? "accentText" : "textSecondary";
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 pb-1 pt-2.5"
          >
            <View
              className={twJoin(
                "h-[30px] w-15 items-center justify-center rounded-full",
                isSelected ? "bg-accentSoft" : "bg-surface",
              )}
            >
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
            </View>
            <Text
              variant={isSelected ? "chip" : "caption"}
              color={color}
              maxFontSizeMultiplier={1.4}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Kitchen" component={KitchenScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
