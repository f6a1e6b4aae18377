import { formatRelativeDay } from "@/domain/format-time";
import { getCookByStatus, type CookByStatus } from "@/domain/stock/cook-by";
import { capitalizeFirst } from "@/domain/text";
import type { CalendarDate } from "@/domain/time";
import type { Tone } from "../ui/tones";

export const OVERDUE_ADVICE = "If in doubt, throw it out.";
export const THAWING_ADVICE =
  "Thaw in the fridge, the microwave or cold water, never on the counter.";

const CHIP_TONES: Record<CookByStatus, Tone> = {
  overdue: "neutral",
  today: "accent",
  tomorrow: "warning",
  later: "neutral",
};

interface CookByText {
  label: string;
  spokenLabel: string;
  tone: Tone;
}

export function describeCookBy(cookBy: CalendarDate, today: CalendarDate): CookByText {
  const status = getCookByStatus(cookBy, today);
  const tone = CHIP_TONES[status];
  if (status === "overdue")
    return { label: "Check before use", spokenLabel: "check before use", tone };

  const day = formatRelativeDay(cookBy, today);
  const label = status === "later" ? `By ${day}` : capitalizeFirst(day);
  return { label, spokenLabel: `cook by ${day}`, tone };
}
