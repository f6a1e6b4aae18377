import { createSelector } from "@reduxjs/toolkit";
import { getDinner } from "@/catalog/lookup";
import type { Dinner } from "@/catalog/types";
import { evaluateDinner, type Candidate, type PickContext } from "@/domain/picking/candidate";
import type { CheckIn } from "@/domain/picking/check-in";
import { listPermittedDinners } from "@/domain/picking/filter";
import type { DinnerPick } from "@/domain/picking/pick";
import { findBestRelaxation, type RelaxationOffer } from "@/domain/picking/relaxation";
import { selectCatalog, selectIsPremium, selectToday } from "../selectors";
import { selectInventory } from "../stock/stock-selectors";
import type { RootState } from "../types";

export type PickOutcome =
  { type: "match"; candidate: Candidate } | { type: "noMatch"; offer: RelaxationOffer };

export const selectPick = (state: RootState): DinnerPick | null => state.picking.pick;

export const selectLastCheckIn = (state: RootState): CheckIn | null =>
  state.picking.checkIns.at(-1) ?? null;

export const selectPickedDinner = (state: RootState): Dinner | null => {
  const dinnerId = selectPick(state)?.dinnerId;
  return dinnerId ? getDinner(state.catalog, dinnerId) : null;
};

export const selectPickContext = createSelector(
  [
    selectCatalog,
    selectInventory,
    selectToday,
    selectIsPremium,
    (state: RootState) => state.settings.excludedDinnerIds,
    (state: RootState) => state.settings.disabledAppliances,
  ],
  (catalog, inventory, today, isPremium, excludedDinnerIds, disabledAppliances): PickContext => ({
    catalog,
    inventory,
    today,
    isPremium,
    excludedDinnerIds,
    disabledAppliances,
  }),
);

export const selectPickOutcome = createSelector(
  [selectPick, selectLastCheckIn, selectPickContext],
  (pick, checkIn, context): PickOutcome | null => {
    if (!pick || !checkIn) return null;
    if (pick.dinnerId === null) {
      return { type: "noMatch", offer: findBestRelaxation(checkIn.criteria, context) };
    }
    const dinner = getDinner(context.catalog, pick.dinnerId);
    return { type: "match", candidate: evaluateDinner(dinner, checkIn.criteria.caps, context) };
  },
);

export const selectPermittedDinners = createSelector(
  [selectLastCheckIn, selectPickContext],
  (checkIn, context) => (checkIn ? listPermittedDinners(checkIn.criteria, context) : []),
);
