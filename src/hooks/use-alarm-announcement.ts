import { useIsFocused } from "@react-navigation/native";
import { isRinging } from "@/domain/cooking/timer";
import { describeFinishedTimer } from "@/domain/text";
import { selectLabelledTimers, type LabelledTimer } from "@/store/cooking/cooking-selectors";
import { useAnnouncement } from "./use-announcement";
import { useAppSelector } from "./use-store";

/** Announces the ringing timers while the screen is focused, and returns them. */
export function useAlarmAnnouncement(): LabelledTimer[] {
  const isFocused = useIsFocused();
  const ringingTimers = useAppSelector(selectLabelledTimers).filter(
    ({ timer }) => isFocused && isRinging(timer),
  );
  useAnnouncement(ringingTimers.map(({ label }) => describeFinishedTimer(label)).join(". "));
  return ringingTimers;
}
