import { hydrateState } from "../actions";
import { refreshClock } from "../device/device-thunks";
import type { AppThunk } from "../types";
import { STORAGE_KEY } from "./document";
import { parseDocument } from "./parse-document";
import { updateStorageState } from "./storage-slice";

/** Replaces the state with the stored document, or blocks writes when it cannot be read. */
export function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, catalog }) => {
    let text: string | null;
    try {
      text = await storage.getItem(STORAGE_KEY);
    } catch {
      dispatch(updateStorageState({ readStatus: "readFailed" }));
      return;
    }

    const result = parseDocument(text, catalog);
    if (result.type === "newerVersion") {
      dispatch(updateStorageState({ readStatus: "newerVersion", pendingBackup: text }));
      return;
    }
    const { document, hasDiscardedData } = result;
    const pendingBackup = hasDiscardedData ? text : null;
    dispatch(hydrateState(document));
    dispatch(refreshClock());
    dispatch(updateStorageState({ readStatus: "ready", hasDiscardedData, pendingBackup }));
  };
}

/** Unblocks writes, so that the current state overwrites the document that could not be opened. */
export function overwriteStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const pendingBackup = await storage
      .getItem(STORAGE_KEY)
      .catch(() => getState().storage.pendingBackup);
    dispatch(updateStorageState({ readStatus: "ready", pendingBackup }));
  };
}
