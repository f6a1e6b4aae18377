import type { DinnerIngredient, Ingredient, Unit } from "@/catalog/types";

export interface ScaledQuantity {
  /** "2 slices", "1½", "600 ml"; empty for the unit `toTaste`. */
  amount: string;
  /** The ingredient's noun, agreeing with `amount`. */
  noun: string;
  /** "2 slices of ham", "1 egg". */
  phrase: string;
}

const FRACTION_GLYPHS = ["", "¼", "½", "¾"];
const IRREGULAR_PLURALS: Partial<Record<Unit, string>> = {
  g: "g",
  ml: "ml",
  tsp: "tsp",
  tbsp: "tbsp",
  pinch: "pinches",
  pouch: "pouches",
};

/** Formats `quantity` to the nearest quarter: "½", "2", "1¼". */
function formatNumber(quantity: number): string {
  const quarterCount = Math.round(quantity * 4);
  const wholePart = Math.floor(quarterCount / 4);
  return `${wholePart || ""}${FRACTION_GLYPHS[quarterCount % 4]}`;
}

export function scaleQuantity(
  entry: DinnerIngredient,
  ingredient: Ingredient,
  servings: number,
): ScaledQuantity {
  const unit = entry.unit ?? ingredient.unit;
  const { singularName, pluralName } = ingredient;
  if (unit === "toTaste") return { amount: "", noun: pluralName, phrase: pluralName };

  const quantity = entry.qtyPerPerson * servings;
  const number = formatNumber(quantity);
  if (unit === "item") {
    const noun = quantity > 1 ? pluralName : singularName;
    return { amount: number, noun, phrase: `${number} ${noun}` };
  }
  const amount = `${number} ${quantity > 1 ? (IRREGULAR_PLURALS[unit] ?? `${unit}s`) : unit}`;
  return { amount, noun: pluralName, phrase: `${amount} of ${pluralName}` };
}
