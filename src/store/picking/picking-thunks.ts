import { getIngredient } from "@/catalog/lookup";
import {
  createCriteria,
  type Answers,
  type CheckIn,
  type RejectionReason,
} from "@/domain/picking/check-in";
import { pickDinner } from "@/domain/picking/pick";
import { applyRejection } from "@/domain/picking/rejection";
import { relaxConstraint } from "@/domain/picking/relaxation";
import { findItemToCook } from "@/domain/stock/inventory";
import type { Timestamp } from "@/domain/time";
import { excludeDinner } from "../settings/settings-slice";
import { selectInventory } from "../stock/stock-selectors";
import { addStockItems, removeStockItem } from "../stock/stock-thunks";
import type { AppThunk } from "../types";
import {
  selectLastCheckIn,
  selectPickContext,
  selectPickedDinner,
  selectPickOutcome,
} from "./picking-selectors";
import { savePick, tolerateMissingCount } from "./picking-slice";

/** Picks a dinner for `checkIn`. Its lifetime counts from `pickedAt`, which defaults to now. */
export function pickForCheckIn(checkIn: CheckIn, pickedAt?: Timestamp): AppThunk {
  return (dispatch, getState, { getTime, getRandomNumber }) => {
    const context = selectPickContext(getState());
    const history = getState().cooking.cookedDinners;
    const dinner = pickDinner(checkIn.criteria, context, history, getRandomNumber);
    const pick = {
      checkInId: checkIn.id,
      dinnerId: dinner?.id ?? null,
      pickedAt: pickedAt ?? getTime(),
      toleratedMissingCount: 0,
    };
    dispatch(savePick({ checkIn, pick }));
  };
}

export function submitCheckIn({ energy, eatIn, wash, shops }: Answers): AppThunk {
  return (dispatch, _getState, { createId, getTime }) => {
    const answers = { energy, eatIn, wash, shops };
    const criteria = createCriteria(answers);
    dispatch(pickForCheckIn({ id: createId(), at: getTime(), ...answers, criteria }));
  };
}

export function repeatLastCheckIn(): AppThunk {
  return (dispatch, getState) => {
    const checkIn = selectLastCheckIn(getState());
    if (checkIn) dispatch(submitCheckIn(checkIn));
  };
}

/** Rejects the current pick and picks again. `missingIngredientId` is also removed from stock. */
export function rejectPick(
  reason: RejectionReason,
  missingIngredientId: string | null = null,
): AppThunk {
  return (dispatch, getState, { createId }) => {
    const checkIn = selectLastCheckIn(getState());
    const dinner = selectPickedDinner(getState());
    if (!checkIn || !dinner) return;

    const missingItem =
      missingIngredientId && findItemToCook(selectInventory(getState()), missingIngredientId);
    if (missingItem) dispatch(removeStockItem(missingItem));

    const rejection = {
      id: createId(),
      checkInId: checkIn.id,
      dinnerId: dinner.id,
      reason,
      missingIngredientId,
    };
    const criteria = applyRejection(checkIn.criteria, rejection, dinner);
    dispatch(pickForCheckIn({ ...checkIn, criteria }));
  };
}

/** Excludes the current pick from future check-ins, and rejects it for this one. */
export function excludePickedDinner(): AppThunk {
  return (dispatch, getState) => {
    const dinner = selectPickedDinner(getState());
    if (!dinner) return;
    dispatch(rejectPick("dislike"));
    dispatch(excludeDinner(dinner.id));
  };
}

export function acceptRelaxation(): AppThunk {
  return (dispatch, getState) => {
    const checkIn = selectLastCheckIn(getState());
    const outcome = selectPickOutcome(getState());
    if (!checkIn || outcome?.type !== "noMatch") return;
    const criteria = relaxConstraint(checkIn.criteria, outcome.offer.relaxation);
    dispatch(pickForCheckIn({ ...checkIn, criteria }));
  };
}

/** Adds an ingredient that the current pick lists as missing, and keeps the pick. */
export function stockMissingIngredient(ingredientId: string): AppThunk {
  return (dispatch, getState, { catalog, playTapHaptic }) => {
    const outcome = selectPickOutcome(getState());
    if (outcome?.type !== "match") return;
    const { name, location } = getIngredient(catalog, ingredientId);
    playTapHaptic();
    dispatch(tolerateMissingCount(outcome.candidate.missingCount));
    dispatch(addStockItems([{ ingredientId, location }], `${name} added to the ${location}`));
  };
}
