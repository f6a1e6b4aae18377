import { getIngredient } from "@/catalog/lookup";
import {
  validateStockDate,
  type StockDateError,
  type StockDateField,
} from "@/domain/stock/date-validation";
import { getMoveDestination, planMove } from "@/domain/stock/move";
import { createStockItem, type StockItem, type StockKey } from "@/domain/stock/stock-item";
import { formatCount } from "@/domain/text";
import { selectToday } from "../selectors";
import type { AppThunk } from "../types";
import { selectStock, selectStockItem } from "./stock-selectors";
import { changeStock } from "./stock-slice";

/** Adds an item dated today for each key. An existing item with that key is replaced. */
export function addStockItems(keys: StockKey[], undoMessage?: string): AppThunk {
  return (dispatch, getState, { createId }) => {
    const state = getState();
    const added = keys.map((key) => createStockItem(createId(), key, selectToday(state)));
    const removed = keys.flatMap((key) => selectStockItem(state, key) ?? []);
    dispatch(changeStock({ added, removed, undoMessage }));
  };
}

export function removeStockItem(item: StockItem): AppThunk {
  return (dispatch, _getState, { catalog }) => {
    const undoMessage = `${getIngredient(catalog, item.ingredientId).name} removed`;
    dispatch(changeStock({ removed: [item], added: [], undoMessage }));
  };
}

export function toggleStockItem(key: StockKey): AppThunk {
  return (dispatch, getState, { playTapHaptic }) => {
    const item = selectStockItem(getState(), key);
    playTapHaptic();
    dispatch(item ? removeStockItem(item) : addStockItems([key]));
  };
}

export function addBasicIngredients(): AppThunk {
  return (dispatch, getState, { catalog }) => {
    const keys = [...catalog.ingredientsById.values()]
      .filter(({ isBasic }) => isBasic)
      .map(({ id, location }) => ({ ingredientId: id, location }))
      .filter((key) => !selectStockItem(getState(), key));
    dispatch(addStockItems(keys, `${formatCount(keys.length, "basic")} added`));
  };
}

/** Moves `item` unless the plan is refused. The caller confirms a `replacesOverdue` plan first. */
export function moveStockItem(item: StockItem): AppThunk {
  return (dispatch, getState, { catalog }) => {
    const ingredient = getIngredient(catalog, item.ingredientId);
    const plan = planMove(selectStock(getState()), item, ingredient, selectToday(getState()));
    if (plan.type === "refused") return;
    const undoMessage = `${ingredient.name} moved to the ${getMoveDestination(item, ingredient)}`;
    dispatch(changeStock({ ...plan.change, undoMessage }));
  };
}

/** Sets `field` to `date` and returns null, or changes nothing and returns the error. */
export function setStockDate(
  item: StockItem,
  field: StockDateField,
  date: string,
): AppThunk<StockDateError | null> {
  return (dispatch, getState) => {
    const error = validateStockDate(field, date, selectToday(getState()));
    if (!error) dispatch(changeStock({ removed: [item], added: [{ ...item, [field]: date }] }));
    return error;
  };
}

export function clearPackDate(item: StockItem): AppThunk {
  return (dispatch) => {
    dispatch(changeStock({ removed: [item], added: [{ ...item, packDate: null }] }));
  };
}
