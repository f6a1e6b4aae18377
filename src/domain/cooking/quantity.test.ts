import { CATALOG } from "@/catalog/catalog";
import { getIngredient } from "@/catalog/lookup";
import { scaleQuantity } from "./quantity";

it.each([
  ["eggs", 1, 1, "1 egg"],
  ["eggs", 1, 2, "2 eggs"],
  ["onion", 0.5, 1, "½ onion"],
  ["onion", 0.75, 2, "1½ onions"],
  ["ham", 1, 2, "2 slices of ham"],
  ["rice", 0.5, 4, "2 pouches of rice"],
  ["pesto", 2, 4, "8 tbsp of pesto"],
  ["milk", 150, 4, "600 ml of milk"],
  ["salt", 1, 4, "salt"],
])(
  "formats %s at %d each for %i as '%s'",
  (ingredientId, qtyPerPerson, servings, expectedPhrase) => {
    const entry = { ingredientId, qtyPerPerson, optional: false };

    expect(scaleQuantity(entry, getIngredient(CATALOG, ingredientId), servings).phrase).toBe(
      expectedPhrase,
    );
  },
);
