import type { ReactElement } from "react";
import { View } from "react-native";
import { DINNER_PICTURES } from "@/catalog/pictures/dinner-pictures";
import { ILLUSTRATIONS } from "@/catalog/pictures/illustrations";
import type { Timestamp } from "@/domain/time";
import { useClockValue } from "@/hooks/use-clock-value";
import { Picture } from "../ui/picture";
import { TitleHero } from "../ui/title-hero";
import { Text } from "../ui/text";

function getPartOfDay(now: Timestamp): string {
  const hour = new Date(now).getHours();
  if (hour >= 5 && hour < 12) return "morning";
  return hour >= 12 && hour < 17 ? "afternoon" : "evening";
}

export function HomeHero(): ReactElement {
  const partOfDay = useClockValue(getPartOfDay);
  return (
    <TitleHero
      title={`Good\n${partOfDay}`}
      subtitle={"Let’s find you\none dinner."}
      picture={DINNER_PICTURES["tomato-basil-pasta"]}
    >
      <View className="flex-row items-center gap-1.5 py-2">
        <Picture source={ILLUSTRATIONS.flame} size={26} />
        <Text variant="heading">Lowflame</Text>
      </View>
    </TitleHero>
  );
}
