import type { ReactElement } from "react";
import { View } from "react-native";
import { DINNER_PICTURES } from "@/catalog/pictures/dinner-pictures";
import { ILLUSTRATIONS } from "@/catalog/pictures/illustrations";
import type { Dinner } from "@/catalog/types";
import type { Timestamp } from "@/domain/time";
import { useClockValue } from "@/hooks/use-clock-value";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useAppSelector } from "@/hooks/use-store";
import { selectLastCheckIn } from "@/store/picking/picking-selectors";
import { Picture } from "../ui/picture";
import { TitleHero } from "../ui/title-hero";
import { Text } from "../ui/text";

function getPartOfDay(now: Timestamp): string {
  const hour = new Date(now).getHours();
  if (hour >= 5 && hour < 12) return "morning";
  return hour >= 12 && hour < 17 ? "afternoon" : "evening";
}

/** `dinner` is the one being cooked or picked, if any. */
export function HomeHero({ dinner }: { dinner: Dinner | null }): ReactElement {
  const { isCompact } = useLayoutClass();
  const isReturningUser = useAppSelector((state) => selectLastCheckIn(state) !== null);
  const subtitle = dinner ? "Dinner’s\ndecided." : "Let’s find you\none dinner.";
  const partOfDay = useClockValue(getPartOfDay);
  return (
    <TitleHero
      title={`Good\n${partOfDay}`}
      subtitle={isCompact && isReturningUser ? undefined : subtitle}
      picture={DINNER_PICTURES[dinner?.id ?? "tomato-basil-pasta"]}
    >
      <View className="flex-row items-center gap-1.5 py-2">
        <Picture source={ILLUSTRATIONS.flame} size={26} />
        <Text variant="heading">Lowflame</Text>
      </View>
    </TitleHero>
  );
}
