import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { DINNER_PICTURES } from "@/catalog/pictures/dinner-pictures";
import { getDinnerPool } from "@/domain/picking/filter";
import { joinLabels } from "@/domain/text";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useServices } from "@/hooks/use-services";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsPremium } from "@/store/selectors";
import { Icon } from "../ui/icon";
import { Picture } from "../ui/picture";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

export function PremiumCard(): ReactElement {
  const navigation = useNavigation();
  const { catalog } = useServices();
  const { isLargeText } = useLayoutClass();
  const isPremium = useAppSelector(selectIsPremium);
  const totalCount = catalog.dinners.length;
  const status = isPremium
    ? `You have all ${totalCount} dinners.`
    : `You have ${getDinnerPool(catalog, false).length} of ${totalCount} dinners.`;
  const action = isPremium ? "Your plan" : "See plans";

  return (
    <Touchable
      aria-label={joinLabels("Lowflame Premium", status, action)}
      onPress={() => navigation.navigate("Premium")}
      className="flex-row items-center overflow-hidden rounded-card bg-hero"
    >
      <View className="shrink gap-1.5 py-6 pl-4 pr-2">
        <Text variant="heading">Lowflame Premium</Text>
        <Text variant="small">{status}</Text>
        <View className="flex-row items-center">
          <Text variant="strong" color="accentText">
            {action}
          </Text>
          <Icon name="chevron-right" size={20} />
        </View>
      </View>
      {!isLargeText && (
        <View className="flex-1 justify-center">
          <View className="absolute left-1">
            <Picture source={DINNER_PICTURES["thai-green-curry"]} size={190} />
          </View>
        </View>
      )}
    </Touchable>
  );
}
