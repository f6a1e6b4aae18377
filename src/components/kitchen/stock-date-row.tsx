import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { formatLongDate } from "@/domain/format-time";
import {
  getStockDateRange,
  MAX_PACK_DATE_AGE_DAYS,
  type StockDateError,
  type StockDateField,
} from "@/domain/stock/date-validation";
import type { StockItem } from "@/domain/stock/stock-item";
import { capitalizeFirst } from "@/domain/text";
import { addDays, type CalendarDate } from "@/domain/time";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectToday } from "@/store/selectors";
import { clearPackDate, setStockDate } from "@/store/stock/stock-thunks";
import { Notice } from "../ui/notice";
import { PillButton } from "../ui/pill-button";
import { MenuRow } from "../ui/row";

const ERROR_MESSAGES: Record<StockDateError, string> = {
  malformed: "That isn’t a date we recognise",
  addedOnInFuture: "That day hasn’t happened yet",
  packDateTooOld: `That’s more than ${MAX_PACK_DATE_AGE_DAYS} days ago`,
};

function getRowTitle(item: StockItem, field: StockDateField): string {
  if (field === "packDate") return "Pack date (optional)";
  if (item.location === "freezer") return "In the freezer since";
  return item.isThawed ? "Out of the freezer" : "Bought or opened";
}

interface StockDateRowProps {
  item: StockItem;
  field: StockDateField;
  hasShortcuts: boolean;
}

export function StockDateRow({ item, field, hasShortcuts }: StockDateRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { DatePicker } = useServices();
  const today = useAppSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [error, setError] = useState<StockDateError | null>(null);
  useAnnouncement(error && ERROR_MESSAGES[error]);

  const date = item[field];
  const submitDate = (newDate: CalendarDate): void => {
    setIsPickerOpen(false);
    setError(dispatch(setStockDate(item, field, newDate)));
  };
  const clearDate = (): void => {
    setIsPickerOpen(false);
    setError(null);
    dispatch(clearPackDate(item));
  };

  return (
    <View>
      <MenuRow
        leading={field === "addedOn" ? "calendar-outline" : "tag-outline"}
        title={getRowTitle(item, field)}
        subtitle={
          date ? capitalizeFirst(formatLongDate(date, today)) : "Add the use-by date on the pack"
        }
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <DatePicker
          initialDate={date ?? today}
          {...getStockDateRange(field, today)}
          onSelect={submitDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      {error && (
        <View className="pb-4">
          <Notice
            tone="accent"
            icon="alert-circle-outline"
            title={ERROR_MESSAGES[error]}
            message="Nothing was changed."
          />
        </View>
      )}
      {date && hasShortcuts && (
        <View className="-mt-2.5 flex-row flex-wrap gap-x-2 pb-1 pl-14">
          {field === "addedOn" ? (
            <>
              <PillButton label="Today" onPress={() => submitDate(today)} />
              <PillButton label="Yesterday" onPress={() => submitDate(addDays(today, -1))} />
            </>
          ) : (
            <PillButton label="Clear pack date" onPress={clearDate} />
          )}
        </View>
      )}
    </View>
  );
}
