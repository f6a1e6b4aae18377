import { shallowEqual } from "react-redux";
import type { AppStartListening, RootState } from "../types";
import { BACKUP_KEY_PREFIX, serializeDocument, STORAGE_KEY, type StoredDocument } from "./document";
import { updateStorageState } from "./storage-slice";

export function selectStoredDocument(state: RootState): StoredDocument {
  return {
    stock: state.stock.items,
    checkIns: state.picking.checkIns,
    pick: state.picking.pick,
    session: state.cooking.session,
    cookedDinners: state.cooking.cookedDinners,
    settings: state.settings,
    entitlement: state.billing.entitlement,
  };
}

/** Writes the document when writes become allowed, and after each change from then on. */
export function listenForDocumentChanges(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.storage.readStatus === "ready" &&
      (previousState.storage.readStatus !== "ready" ||
        !shallowEqual(selectStoredDocument(state), selectStoredDocument(previousState))),
    effect: async (_action, { dispatch, getState, extra: { storage, getTime } }) => {
      try {
        const { pendingBackup } = getState().storage;
        if (pendingBackup !== null) {
          await storage.setItem(`${BACKUP_KEY_PREFIX}${getTime()}`, pendingBackup);
          dispatch(updateStorageState({ pendingBackup: null }));
        }
        await storage.setItem(STORAGE_KEY, serializeDocument(selectStoredDocument(getState())));
        dispatch(updateStorageState({ hasWriteFailed: false }));
      } catch {
        dispatch(updateStorageState({ hasWriteFailed: true }));
      }
    },
  });
}
