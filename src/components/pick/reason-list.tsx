import type { ReactElement } from "react";
import { View } from "react-native";
import { getIngredient } from "@/catalog/lookup";
import type { Catalog } from "@/catalog/types";
import { formatRelativeDay } from "@/domain/format-time";
import type { Candidate } from "@/domain/picking/candidate";
import { buildPickReasons, type PickReason } from "@/domain/picking/reasons";
import { formatCount } from "@/domain/text";
import type { CalendarDate } from "@/domain/time";
import { useServices } from "@/hooks/use-services";
import { useAppSelector } from "@/hooks/use-store";
import { selectToday } from "@/store/selectors";
import { Icon, type IconName } from "../ui/icon";
import { Text } from "../ui/text";

const REASON_ICONS: Record<PickReason["type"], IconName> = {
  cookBy: "clock-alert-outline",
  allInStock: "fridge-outline",
  timeSplit: "sofa-single-outline",
  littleWashing: "faucet",
  readyTime: "timer-outline",
};

function describeReason(reason: PickReason, catalog: Catalog, today: CalendarDate): string {
  switch (reason.type) {
    case "cookBy": {
      const { pluralName } = getIngredient(catalog, reason.ingredientId);
      return `Uses your ${pluralName}: cook by ${formatRelativeDay(reason.cookBy, today)}`;
    }
    case "allInStock":
      return "You have everything it needs";
    case "timeSplit":
      return `${formatCount(reason.onFeetMin, "minute")} standing, ${reason.sittingMin} sitting down`;
    case "littleWashing":
      return reason.washCount === 1 ? "Only one thing to wash" : "Just two things to wash";
    case "readyTime":
      return `On the table in ${formatCount(reason.readyInMin, "minute")}`;
  }
}

export function ReasonList({ candidate }: { candidate: Candidate }): ReactElement {
  const { catalog } = useServices();
  const today = useAppSelector(selectToday);
  return (
    <View className="gap-2.5 p-1">
      {buildPickReasons(candidate).map((reason) => (
        <View key={reason.type} className="flex-row items-center gap-3">
          <Icon name={REASON_ICONS[reason.type]} />
          <Text className="flex-1">{describeReason(reason, catalog, today)}</Text>
        </View>
      ))}
    </View>
  );
}
