import type { Catalog, Dinner } from "@/catalog/types";
import { evaluateDinner, type Candidate, type PickContext } from "./candidate";
import type { PickCriteria } from "./check-in";

export function getDinnerPool(catalog: Catalog, isPremium: boolean): Dinner[] {
  return catalog.dinners.filter((dinner) => isPremium || !dinner.premium);
}

/** Returns a candidate for every dinner that satisfies `criteria`. */
export function filterDinners(criteria: PickCriteria, context: PickContext): Candidate[] {
  return listPermittedDinners(criteria, context)
    .filter((dinner) => fitsCheckIn(dinner, criteria))
    .map((dinner) => evaluateDinner(dinner, criteria.caps, context))
    .filter((candidate) => fitsInventory(candidate, criteria, context));
}

/** Returns the dinners that the entitlement, the exclusions and the appliance switches permit. */
export function listPermittedDinners(criteria: PickCriteria, context: PickContext): Dinner[] {
  const excludedIds = new Set(criteria.ignoresExclusions ? [] : context.excludedDinnerIds);
  const disabledAppliances = criteria.ignoresAppliances ? [] : context.disabledAppliances;
  return getDinnerPool(context.catalog, context.isPremium).filter(
    (dinner) =>
      !excludedIds.has(dinner.id) &&
      !dinner.appliances.some((appliance) => disabledAppliances.includes(appliance)),
  );
}

function fitsCheckIn(dinner: Dinner, { caps, rejections }: PickCriteria): boolean {
  return (
    dinner.onFeetMin <= caps.energy &&
    dinner.readyInMin <= caps.eatIn &&
    dinner.washCount <= caps.wash &&
    !rejections.some(({ dinnerId }) => dinnerId === dinner.id)
  );
}

function fitsInventory(
  candidate: Candidate,
  criteria: PickCriteria,
  context: PickContext,
): boolean {
  const hasUnusableIngredient = candidate.requirements.some(
    ({ entry, availability }) =>
      availability === "overdue" ||
      criteria.rejections.some((rejection) => rejection.missingIngredientId === entry.ingredientId),
  );
  const isKitchenEmpty = context.inventory.size === 0;
  return (
    !hasUnusableIngredient && (isKitchenEmpty || candidate.missingCount <= criteria.caps.shops)
  );
}
