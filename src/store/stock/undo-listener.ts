import { SECOND_MS } from "@/domain/time";
import type { AppStartListening } from "../types";
import { dismissUndoOffer } from "./stock-slice";

const UNDO_TIMEOUT_MS = 8 * SECOND_MS;

export function listenForUndoOffers(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, { stock }, previousState) =>
      stock.undoOffer !== null && stock.undoOffer !== previousState.stock.undoOffer,
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      await api.delay(UNDO_TIMEOUT_MS);
      api.dispatch(dismissUndoOffer());
    },
  });
}
