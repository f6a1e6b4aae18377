import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  applyStockChange,
  doChangesOverlap,
  invertStockChange,
  type StockChange,
  type StockItem,
} from "@/domain/stock/stock-item";
import { hydrateState } from "../actions";

interface StockState {
  items: StockItem[];
  /** The most recent change that can be undone, with its description for the user. */
  undoOffer: { message: string; change: StockChange } | null;
}

const initialState: StockState = { items: [], undoOffer: null };

export const stockSlice = createSlice({
  name: "stock",
  initialState,
  reducers: {
    /** Applies a change. With `undoMessage`, it also offers to undo the change. */
    changeStock: (state, action: PayloadAction<StockChange & { undoMessage?: string }>) => {
      const { undoMessage, ...change } = action.payload;
      state.items = applyStockChange(state.items, change);
      if (undoMessage) state.undoOffer = { message: undoMessage, change };
      else if (state.undoOffer && doChangesOverlap(state.undoOffer.change, change))
        state.undoOffer = null;
    },
    undoStockChange: (state) => {
      if (!state.undoOffer) return;
      state.items = applyStockChange(state.items, invertStockChange(state.undoOffer.change));
      state.undoOffer = null;
    },
    dismissUndoOffer: (state) => {
      state.undoOffer = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(hydrateState, (_state, action) => ({
      items: action.payload.stock,
      undoOffer: null,
    }));
  },
});

export const { changeStock, undoStockChange, dismissUndoOffer } = stockSlice.actions;
