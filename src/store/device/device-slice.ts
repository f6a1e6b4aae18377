import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { toCalendarDate, type CalendarDate } from "@/domain/time";
import type { NotificationPermission } from "@/services/notifications";
import { advanceClock } from "../actions";

interface DeviceState {
  today: CalendarDate;
  isForeground: boolean;
  /** Null until the permission has been read. */
  notificationPermission: NotificationPermission | null;
}

const initialState: DeviceState = {
  today: toCalendarDate(0),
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
    });
  },
});

export const { setForeground, setNotificationPermission } = deviceSlice.actions;
