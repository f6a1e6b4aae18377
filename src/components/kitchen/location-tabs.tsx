import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabScreenProps,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { STORAGE_LOCATIONS, type StorageLocation } from "@/catalog/types";
import { listIngredientsForLocation } from "@/domain/stock/stock-item";
import { capitalizeFirst } from "@/domain/text";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectIsCupboardEmpty } from "@/store/stock/stock-selectors";
import { addBasicIngredients } from "@/store/stock/stock-thunks";
import { Button } from "../ui/button";
import type { IconName } from "../ui/icon";
import { SegmentedControl } from "../ui/segmented-control";
import { StockGrid } from "./stock-grid";

type LocationRoutes = Record<StorageLocation, undefined>;

const Tab = createBottomTabNavigator<LocationRoutes>();

export const LOCATION_ICONS: Record<StorageLocation, IconName> = {
  fridge: "fridge-outline",
  cupboard: "cupboard-outline",
  freezer: "snowflake",
};

const SEGMENTS = STORAGE_LOCATIONS.map((location) => ({
  value: location,
  label: capitalizeFirst(location),
  icon: LOCATION_ICONS[location],
}));

export function LocationTabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="none"
      safeAreaInsets={{ top: 0 }}
      screenOptions={{ headerShown: false, tabBarPosition: "top" }}
      tabBar={(props) => <LocationTabBar {...props} />}
    >
      {STORAGE_LOCATIONS.map((location) => (
        <Tab.Screen key={location} name={location} component={LocationTab} />
      ))}
    </Tab.Navigator>
  );
}

function LocationTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <View className="z-10 px-5 pb-2">
      <SegmentedControl
        label="Where it’s kept"
        isTabList
        segments={SEGMENTS}
        selectedValue={STORAGE_LOCATIONS[state.index] ?? "fridge"}
        onSelect={(location) => navigation.navigate(location)}
      />
    </View>
  );
}

function LocationTab({
  route: { name: location },
}: BottomTabScreenProps<LocationRoutes>): ReactElement {
  const { catalog } = useServices();
  const tiles = listIngredientsForLocation(catalog, location).map((ingredient) => ({
    ingredient,
    location,
  }));
  return (
    <>
      <StockGrid tiles={tiles} />
      {location === "cupboard" && <AddBasicsButton />}
    </>
  );
}

/** Sits below the grid, so that no tile moves when it disappears. */
function AddBasicsButton(): ReactElement | null {
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectIsCupboardEmpty)) return null;
  return (
    <View className="px-5 pb-3 pt-2">
      <Button
        label="Add the usual basics"
        variant="secondary"
        icon="basket-plus-outline"
        onPress={() => dispatch(addBasicIngredients())}
      />
    </View>
  );
}
