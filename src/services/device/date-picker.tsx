import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { DatePickerFrame } from "@/components/ui/date-picker-frame";
import { toCalendarDate } from "@/domain/time";
import type { DatePickerProps } from "../services";

function getDateBounds({ minimum, maximum }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimum ? dayjs(minimum).toDate() : undefined,
    maximumDate: maximum ? dayjs(maximum).endOf("day").toDate() : undefined,
  };
}

/** Uses the imperative API, because the component reopens whenever a callback changes identity. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: dayjs(props.initialDate).toDate(),
      ...getDateBounds(props),
      onValueChange: (_event, date) => props.onSelect(toCalendarDate(date)),
      onDismiss: props.onDismiss,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

/** The wheels report only changes, so a button confirms the date. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const [draftDate, setDraftDate] = useState(() => dayjs(props.initialDate).toDate());
  return (
    <DatePickerFrame
      onConfirm={() => props.onSelect(toCalendarDate(draftDate))}
      onCancel={props.onDismiss}
    >
      <DateTimePicker
        mode="date"
        display="spinner"
        value={draftDate}
        {...getDateBounds(props)}
        onValueChange={(_event, date) => setDraftDate(date)}
      />
    </DatePickerFrame>
  );
}

export const DatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
