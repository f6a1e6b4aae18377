export const STORAGE_LOCATIONS = ["fridge", "cupboard", "freezer"] as const;
export type StorageLocation = (typeof STORAGE_LOCATIONS)[number];

export const APPLIANCES = ["oven", "hob", "microwave"] as const;
export type Appliance = (typeof APPLIANCES)[number];

/** `item` counts the ingredient itself ("2 eggs"). `toTaste` has no displayed quantity. */
export type Unit =
  | "item"
  | "g"
  | "ml"
  | "tsp"
  | "tbsp"
  | "ball"
  | "clove"
  | "fillet"
  | "handful"
  | "nest"
  | "piece"
  | "pinch"
  | "pouch"
  | "rasher"
  | "slice"
  | "sprig"
  | "tin"
  | "toTaste";

export interface Ingredient {
  id: string;
  /** Label on tiles and rows: "Cooked ham", "Eggs". */
  name: string;
  /** Lower-case noun after an `item` quantity of 1 or less: "egg". */
  singularName: string;
  /** Lower-case noun in every other phrase: "2 eggs", "1 slice of ham". */
  pluralName: string;
  searchAliases: string[];
  location: StorageLocation;
  unit: Unit;
  /** True when the ingredient has a cook-by date in the fridge. */
  tracked: boolean;
  fridgeDays: number | null;
  /** Replaces `fridgeDays` after thawing. Null when thawing does not shorten the limit. */
  thawedFridgeDays: number | null;
  /** True when the ingredient can be stored in the freezer as well as in `location`. */
  isFreezable: boolean;
  /** True for water, oil, salt and pepper, which are never stocked and never missing. */
  isAssumed: boolean;
  /** True when "Add the usual basics" adds the ingredient. */
  isBasic: boolean;
}

export interface Equipment {
  id: string;
  name: string;
  washTip: string;
}

export interface DinnerIngredient {
  ingredientId: string;
  qtyPerPerson: number;
  optional: boolean;
  /** Overrides `Ingredient.unit`. */
  unit?: Unit;
  /** The cut or form that the cooking times depend on: "boneless strips". */
  note?: string;
}

export type StepMode = "feet" | "sit";

export interface Step {
  text: string;
  mode: StepMode;
  durationMin: number;
  timerSec: number | null;
  timerLabel: string | null;
  ingredientIds: string[];
  /** True when the step runs during the timer of the preceding non-concurrent step. */
  isConcurrent: boolean;
}

export interface Dinner {
  id: string;
  title: string;
  premium: boolean;
  onFeetMin: number;
  readyInMin: number;
  washCount: number;
  needsShop: "none" | "few" | "full";
  appliances: Appliance[];
  ingredients: DinnerIngredient[];
  equipment: { id: string }[];
  steps: Step[];
  shortcuts: string[];
  leftovers: string;
}

export interface Catalog {
  dinners: Dinner[];
  /** Iteration order is the display order of the Kitchen grid. */
  ingredientsById: ReadonlyMap<string, Ingredient>;
  equipmentById: ReadonlyMap<string, Equipment>;
}
