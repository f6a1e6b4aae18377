import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { toCalendarDate, type CalendarDate } from "@/domain/time";
import type { NotificationPermission } from "@/services/notifications";
import { advanceClock } from "../actions";

interface DeviceState {
  today: CalendarDate;
  /** A selector that converts a local time to a timestamp takes this as an input. */
  timeZoneOffsetMin: number;
  isForeground: boolean;
  /** Null until the permission has been read. */
  notificationPermission: NotificationPermission | null;
}

const initialState: DeviceState = {
  today: toCalendarDate(0),
  timeZoneOffsetMin: 0,
  isForeground: true,
  notificationPermission: null,
};

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    setForeground: (state, action: PayloadAction<boolean>) => {
      state.isForeground = action.payload;
    },
    setNotificationPermission: (state, action: PayloadAction<NotificationPermission>) => {
      state.notificationPermission = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(advanceClock, (state, action) => {
      state.today = toCalendarDate(action.payload);
      state.timeZoneOffsetMin = new Date(action.payload).getTimezoneOffset();
    });
  },
});

export const { setForeground, setNotificationPermission } = deviceSlice.actions;
