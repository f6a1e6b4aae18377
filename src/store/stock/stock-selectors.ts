import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { getIngredient } from "@/catalog/lookup";
import { buildInventory, listDatedItems } from "@/domain/stock/inventory";
import { findStockItem, type StockItem, type StockKey } from "@/domain/stock/stock-item";
import { selectCatalog, selectToday } from "../selectors";
import type { RootState } from "../types";

export const selectStock = (state: RootState): StockItem[] => state.stock.items;

export const selectStockItem = (state: RootState, key: StockKey): StockItem | null =>
  findStockItem(selectStock(state), key) ?? null;

export const selectIsKitchenEmpty = (state: RootState): boolean => selectStock(state).length === 0;

export const selectIsCupboardEmpty = (state: RootState): boolean =>
  !selectStock(state).some(({ location }) => location === "cupboard");

export const selectInventory = createSelector(
  [selectStock, selectCatalog, selectToday],
  buildInventory,
);

/** Keeps its identity when only untracked stock changes. */
const selectTrackedItems = createSelector(
  [selectStock, selectCatalog],
  (stock, catalog) => stock.filter((item) => getIngredient(catalog, item.ingredientId).tracked),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectDatedItems = createSelector([selectTrackedItems, selectCatalog], listDatedItems);
