import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { View } from "react-native";
import { KitchenSearch } from "@/components/kitchen/kitchen-search";
import { LocationTabs } from "@/components/kitchen/location-tabs";
import { UndoToast } from "@/components/kitchen/undo-toast";
import { RoundButton } from "@/components/ui/round-button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useServices } from "@/hooks/use-services";

export function KitchenScreen(): ReactElement {
  const { onBackButton } = useServices();
  const { isCompact, isLargeText } = useLayoutClass();
  const [isSearching, setIsSearching] = useState(false);

  useFocusEffect(
    useCallback(
      () => (isSearching ? onBackButton(() => setIsSearching(false)) : undefined),
      [isSearching, onBackButton],
    ),
  );

  return (
    <Screen>
      {isSearching && <KitchenSearch onClose={() => setIsSearching(false)} />}
      {/* The tabs stay mounted during a search, which keeps the selected one. */}
      <View className="flex-1" style={{ display: isSearching ? "none" : "flex" }}>
        <View className="flex-row items-center gap-3 px-5 py-3">
          <View className="flex-1">
            <Text role="heading" variant={isCompact ? "title" : "display"}>
              Kitchen
            </Text>
            {!isLargeText && (
              <Text variant={isCompact ? "small" : "body"} color="textSecondary">
                Tap what you have. Hold for dates.
              </Text>
            )}
          </View>
          <RoundButton icon="magnify" label="Search" onPress={() => setIsSearching(true)} />
        </View>
        <LocationTabs />
        {!isSearching && <UndoToast />}
      </View>
    </Screen>
  );
}
