import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Writes are blocked in every status except `ready`. */
type ReadStatus = "loading" | "ready" | "readFailed" | "newerVersion";

interface StorageState {
  readStatus: ReadStatus;
  hasWriteFailed: boolean;
  hasDiscardedData: boolean;
  /** Unreadable stored text that must reach a backup key before the next write. */
  pendingBackup: string | null;
}

const initialState: StorageState = {
  readStatus: "loading",
  hasWriteFailed: false,
  hasDiscardedData: false,
  pendingBackup: null,
};

export const storageSlice = createSlice({
  name: "storage",
  initialState,
  reducers: {
    updateStorageState: (state, action: PayloadAction<Partial<StorageState>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateStorageState } = storageSlice.actions;
