import type { ReactElement } from "react";
import { View } from "react-native";
import { DINNER_PICTURES } from "@/catalog/pictures/dinner-pictures";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { Picture } from "../ui/picture";
import { Hero } from "../ui/screen";
import { Text } from "../ui/text";

export function PremiumHero(): ReactElement {
  return (
    <Hero minHeight={120}>
      <View className="mb-2 grow justify-center">
        <View className="max-h-[270px] grow items-center">
          <View className="absolute aspect-square h-full">
            <View className="absolute bottom-0 right-[76%] size-[78%]">
              <Picture source={DINNER_PICTURES["prawn-tacos"]} />
            </View>
            <View className="absolute bottom-0 left-[76%] size-[78%]">
              <Picture source={DINNER_PICTURES["thai-green-curry"]} />
            </View>
            <Picture source={DINNER_PICTURES.shakshuka} />
          </View>
        </View>
      </View>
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
