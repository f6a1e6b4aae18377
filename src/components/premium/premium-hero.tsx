import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { DINNER_PICTURES } from "@/catalog/pictures/dinner-pictures";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { Picture } from "../ui/picture";
import { RoundButton } from "../ui/round-button";
import { Hero } from "../ui/screen";
import { Text } from "../ui/text";

export function PremiumHero(): ReactElement {
  const navigation = useNavigation();
  const { isCompact } = useLayoutClass();
  return (
    <Hero minHeight={isCompact ? 140 : 180}>
      <View className="absolute -left-[14%] bottom-0 top-12 w-[52%]">
        <Picture source={DINNER_PICTURES["prawn-tacos"]} />
      </View>
      <View className="absolute -right-[14%] bottom-0 top-12 w-[52%]">
        <Picture source={DINNER_PICTURES["thai-green-curry"]} />
      </View>
      <View className="absolute inset-x-[18%] inset-y-2">
        <Picture source={DINNER_PICTURES.shakshuka} />
      </View>
      <RoundButton icon="close" label="Close" onPress={() => navigation.goBack()} />
    </Hero>
  );
}

export function PremiumHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  const { isCompact } = useLayoutClass();
  return (
    <View className="gap-1 py-1">
      <Text role="heading" variant={isCompact ? "title" : "display"} className="text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {subtitle}
      </Text>
    </View>
  );
}
