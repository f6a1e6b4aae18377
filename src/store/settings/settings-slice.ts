import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Appliance } from "@/catalog/types";
import { toggleMember } from "@/domain/list";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import { hydrateState } from "../actions";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, action.payload);
    },
    toggleAppliance: (state, action: PayloadAction<Appliance>) => {
      state.disabledAppliances = toggleMember(state.disabledAppliances, action.payload);
    },
    excludeDinner: (state, { payload: dinnerId }: PayloadAction<string>) => {
      if (!state.excludedDinnerIds.includes(dinnerId)) state.excludedDinnerIds.push(dinnerId);
    },
    includeDinner: (state, { payload: dinnerId }: PayloadAction<string>) => {
      state.excludedDinnerIds = state.excludedDinnerIds.filter((id) => id !== dinnerId);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(hydrateState, (_state, action) => action.payload.settings);
  },
});

export const { updateSettings, toggleAppliance, excludeDinner, includeDinner } =
  settingsSlice.actions;
