import {
  clearAllListeners,
  configureStore,
  createListenerMiddleware,
  type Store,
} from "@reduxjs/toolkit";
import type { Services } from "@/services/services";
import { receiveEntitlement, refreshEntitlement } from "./billing/billing-thunks";
import { listenForAlarms } from "./cooking/alarm-listener";
import { listenForDeadlines } from "./device/clock-listener";
import { setForeground } from "./device/device-slice";
import { refreshClock } from "./device/device-thunks";
import { listenForNotificationChanges } from "./notifications/notification-listener";
import { refreshPermission } from "./notifications/notification-thunks";
import { listenForStalePicks } from "./picking/stale-pick-listener";
import { createRootReducer } from "./root-reducer";
import { listenForUndoOffers } from "./stock/undo-listener";
import { listenForDocumentChanges } from "./storage/persistence-listener";
import { loadStoredState } from "./storage/storage-thunks";
import type { AppDispatch, AppThunk, RootState } from "./types";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  listenForStalePicks(listeners.startListening);
  listenForDocumentChanges(listeners.startListening);
  listenForDeadlines(listeners.startListening);
  listenForAlarms(listeners.startListening);
  listenForUndoOffers(listeners.startListening);
  listenForNotificationChanges(listeners.startListening, services.notifications);

  return configureStore({
    reducer: createRootReducer(services.catalog),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks would traverse the catalogue, which holds Maps, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}

/** Loads the stored state and subscribes to the device. Returns a function that stops the store. */
export function startStore(): AppThunk<() => void> {
  return (dispatch, _getState, services) => {
    const refreshExternalState = (): void => {
      void dispatch(refreshPermission());
      void dispatch(refreshEntitlement());
    };

    dispatch(refreshClock());
    void dispatch(loadStoredState()).then(refreshExternalState);
    const unsubscribeFromBilling = services.billing.onEntitlementChange((entitlement) =>
      dispatch(receiveEntitlement(entitlement)),
    );
    const unsubscribeFromForeground = services.onForegroundChange((isForeground) => {
      dispatch(refreshClock());
      dispatch(setForeground(isForeground));
      if (isForeground) refreshExternalState();
    });

    return () => {
      unsubscribeFromForeground();
      unsubscribeFromBilling();
      dispatch(clearAllListeners());
      services.alarm.stop();
    };
  };
}
