import type { ReactElement } from "react";
import { View } from "react-native";
import type { Ingredient } from "@/catalog/types";
import { formatLongDate, formatShortDate } from "@/domain/format-time";
import { calculateCookBy, getCookByStatus, getStorageDays } from "@/domain/stock/cook-by";
import type { StockItem } from "@/domain/stock/stock-item";
import { capitalizeFirst, formatCount } from "@/domain/text";
import { addDays, type CalendarDate } from "@/domain/time";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useAppSelector } from "@/hooks/use-store";
import { selectToday } from "@/store/selectors";
import { Notice } from "../ui/notice";
import { Panel } from "../ui/panel";
import { Text } from "../ui/text";
import { useTheme } from "../ui/theme-provider";
import { TONES, type Tone } from "../ui/tones";
import { OVERDUE_ADVICE, THAWING_ADVICE } from "./cook-by-text";

const PANEL_TONES = { today: "accent", tomorrow: "warning", later: "secondary" } as const;

interface Milestone {
  date: CalendarDate;
  label: string;
}

export function CookByPanel({
  item,
  ingredient,
}: {
  item: StockItem;
  ingredient: Ingredient;
}): ReactElement {
  const today = useAppSelector(selectToday);
  const { isLargeText } = useLayoutClass();
  const cookBy = calculateCookBy(item, ingredient);
  const storageDays = getStorageDays(item, ingredient);

  if (cookBy === null || storageDays === null) {
    return ingredient.tracked ? (
      <Notice
        tone="secondary"
        icon="snowflake"
        title="No cook-by day while it’s frozen"
        message={THAWING_ADVICE}
      />
    ) : (
      <Notice
        tone="secondary"
        icon="check-circle-outline"
        title="In stock"
        message="We don’t keep a cook-by day for this one. Go by the date on the pack."
      />
    );
  }

  const status = getCookByStatus(cookBy, today);
  if (status === "overdue") {
    return (
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        title="Check before use"
        message={`Its cook-by day was ${formatLongDate(cookBy, today)}, so we won’t pick dinners that need it. ${OVERDUE_ADVICE}`}
      />
    );
  }

  const tone = PANEL_TONES[status];
  const color = TONES[tone].foreground;
  const storageLimit = addDays(item.addedOn, storageDays);
  const explanation =
    cookBy < storageLimit
      ? "The pack date comes first, so we use that."
      : `The guide is ${formatCount(storageDays, "day")} in the fridge${item.isThawed ? " once thawed" : ""}.`;
  const milestones = [
    { date: cookBy, label: "Cook by" },
    { date: item.addedOn, label: item.isThawed ? "Thawed" : "Bought" },
    { date: today, label: "Today" },
    { date: storageLimit, label: `${storageDays}-day guide` },
  ];

  return (
    <Panel tone={tone} className="rounded-card p-4">
      <Text variant="smallLabel" color={color}>
        Cook by
      </Text>
      <Text variant="title" color={color}>
        {capitalizeFirst(formatLongDate(cookBy, today))}
      </Text>
      <Text variant="small" color={color}>
        {explanation}
      </Text>
      {!isLargeText && <MilestoneBar milestones={milestones} cookBy={cookBy} tone={tone} />}
    </Panel>
  );
}

interface MilestoneBarProps {
  /** Of two milestones on the same date, the first is shown. */
  milestones: Milestone[];
  cookBy: CalendarDate;
  tone: Tone;
}

function MilestoneBar({ milestones, cookBy, tone }: MilestoneBarProps): ReactElement {
  const { colors } = useTheme();
  const color = TONES[tone].foreground;
  const visibleMilestones = milestones
    .filter(({ date }, index) => milestones.findIndex((other) => other.date === date) === index)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));

  return (
    <View className="mt-3 flex-row gap-1">
      {visibleMilestones.map(({ date, label }) => (
        <View key={date} accessible className="flex-1">
          <View
            className="mb-1.5 h-2 rounded-full"
            style={{ backgroundColor: colors[color], opacity: date === cookBy ? 1 : 0.35 }}
          />
          <Text variant="smallLabel" color={color}>
            {formatShortDate(date)}
          </Text>
          <Text variant="caption" color={color}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
