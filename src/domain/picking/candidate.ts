import { getRequiredIngredients } from "@/catalog/lookup";
import type { Appliance, Catalog, Dinner, DinnerIngredient } from "@/catalog/types";
import { getAvailability, type Availability, type Inventory } from "../stock/inventory";
import type { CalendarDate } from "../time";
import type { Caps } from "./check-in";

/** Everything outside the check-in that affects a pick. */
export interface PickContext {
  catalog: Catalog;
  inventory: Inventory;
  today: CalendarDate;
  isPremium: boolean;
  excludedDinnerIds: string[];
  disabledAppliances: Appliance[];
}

export interface Requirement {
  entry: DinnerIngredient;
  availability: Availability;
}

/** A dinner evaluated against the inventory. */
export interface Candidate {
  dinner: Dinner;
  requirements: Requirement[];
  missingCount: number;
  /** The required ingredient in stock with the earliest cook-by date. */
  earliestDue: { ingredientId: string; cookBy: CalendarDate } | null;
}

export function isMissing({ availability }: Requirement): boolean {
  return availability !== "inStock" && availability !== "thawable";
}

export function evaluateDinner(dinner: Dinner, caps: Caps, context: PickContext): Candidate {
  const { catalog, inventory } = context;
  const canThaw = caps.eatIn === Infinity;
  const requirements = getRequiredIngredients(catalog, dinner).map((entry) => ({
    entry,
    availability: getAvailability(inventory, entry.ingredientId, canThaw),
  }));

  let earliestDue: Candidate["earliestDue"] = null;
  for (const { entry } of requirements) {
    const cookBy = inventory.get(entry.ingredientId)?.cookBy;
    if (cookBy && (earliestDue === null || cookBy < earliestDue.cookBy)) {
      earliestDue = { ingredientId: entry.ingredientId, cookBy };
    }
  }
  return { dinner, requirements, missingCount: requirements.filter(isMissing).length, earliestDue };
}
