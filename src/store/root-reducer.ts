import { combineReducers, type Reducer, type StateFromReducersMapObject } from "@reduxjs/toolkit";
import type { Catalog } from "@/catalog/types";
import { billingSlice } from "./billing/billing-slice";
import { cookingSlice } from "./cooking/cooking-slice";
import { deviceSlice } from "./device/device-slice";
import { pickingSlice } from "./picking/picking-slice";
import { settingsSlice } from "./settings/settings-slice";
import { stockSlice } from "./stock/stock-slice";
import { storageSlice } from "./storage/storage-slice";

const SLICE_REDUCERS = {
  billing: billingSlice.reducer,
  cooking: cookingSlice.reducer,
  device: deviceSlice.reducer,
  picking: pickingSlice.reducer,
  settings: settingsSlice.reducer,
  stock: stockSlice.reducer,
  storage: storageSlice.reducer,
};

type State = StateFromReducersMapObject<typeof SLICE_REDUCERS> & { catalog: Catalog };

/** `catalog` is a constant part of the state, so that selectors can read it. */
export function createRootReducer(catalog: Catalog): Reducer<State> {
  return combineReducers({ ...SLICE_REDUCERS, catalog: () => catalog });
}
