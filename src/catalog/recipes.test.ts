import { CATALOG } from "./catalog";
import { APPLIANCES, type DinnerIngredient, type Ingredient, type Step, type Unit } from "./types";

const UNITS: Unit[] = [
  "item",
  "g",
  "ml",
  "tsp",
  "tbsp",
  "ball",
  "clove",
  "fillet",
  "handful",
  "nest",
  "piece",
  "pinch",
  "pouch",
  "rasher",
  "slice",
  "sprig",
  "tin",
  "toTaste",
];
const INDIVISIBLE_IDS = [
  "eggs",
  "tortillas",
  "flatbreads",
  "sausages",
  "fish-fingers",
  "dumplings",
];
const RAW_MEAT_AND_FISH_IDS = ["chicken", "salmon", "sausages", "bacon", "fish-fingers"];
const SAFE_TEMPERATURES_BY_ID: Record<string, string[]> = {
  chicken: ["74°C (165°F)"],
  salmon: ["70°C (158°F)"],
  sausages: ["71°C (160°F)", "74°C (165°F)"],
  bacon: ["71°C (160°F)"],
  "fish-fingers": ["70°C (158°F)"],
  eggs: ["74°C (165°F)"],
};
const TEMPERATURE_PATTERN = /\d+°C \(\d+°F\)/g;

function getIngredient(id: string): Ingredient {
  return CATALOG.ingredientsById.get(id)!;
}

function getUnit(entry: DinnerIngredient): Unit {
  return entry.unit ?? getIngredient(entry.ingredientId).unit;
}

function mentionsIngredient(text: string, id: string): boolean {
  const { singularName, pluralName } = getIngredient(id);
  return [singularName, pluralName].some((noun) => text.toLowerCase().includes(noun));
}

function sumDurations(steps: Step[]): number {
  return steps.reduce((total, step) => total + step.durationMin, 0);
}

/** Pairs each non-concurrent step with the concurrent steps that directly follow it. */
function groupConcurrentSteps(steps: Step[]): { parent: Step; children: Step[] }[] {
  const groups: { parent: Step; children: Step[] }[] = [];
  for (const step of steps) {
    if (step.isConcurrent) groups.at(-1)!.children.push(step);
    else groups.push({ parent: step, children: [] });
  }
  return groups.filter(({ children }) => children.length > 0);
}

describe.each(CATALOG.dinners)("$id", (dinner) => {
  const { steps, ingredients } = dinner;
  const ingredientIds = ingredients.map((entry) => entry.ingredientId);
  const optionalIds = ingredients
    .filter((entry) => entry.optional)
    .map((entry) => entry.ingredientId);
  const equipmentIds = dinner.equipment.map(({ id }) => id);
  const methodText = steps.map((step) => step.text).join(" ");

  describe("summary", () => {
    it("has a sentence-case title of at most 32 characters", () => {
      expect(dinner.title).toMatch(/^[A-Z][^A-Z]{1,31}$/);
    });

    it("names no optional ingredient in the title", () => {
      expect(optionalIds.filter((id) => mentionsIngredient(dinner.title, id))).toEqual([]);
    });

    it("sets onFeetMin to the sum of the feet steps", () => {
      expect(dinner.onFeetMin).toBe(sumDurations(steps.filter((step) => step.mode === "feet")));
    });

    it("keeps onFeetMin within the highest energy cap", () => {
      expect(dinner.onFeetMin).toBeLessThanOrEqual(25);
    });

    it("sets readyInMin to the sum of the non-concurrent steps", () => {
      expect(dinner.readyInMin).toBe(sumDurations(steps.filter((step) => !step.isConcurrent)));
    });

    it("derives needsShop from the required fridge ingredients", () => {
      const freshCount = ingredients.filter(
        (entry) => !entry.optional && getIngredient(entry.ingredientId).location === "fridge",
      ).length;
      const expected = ["none", "few", "few"][freshCount] ?? "full";
      expect(dinner.needsShop).toBe(expected);
    });

    it("lists exactly the appliances that the method uses", () => {
      const isUsed = {
        oven: /\boven\b/i.test(methodText),
        hob: /\b(frying pan|saucepan)\b/i.test(methodText),
        microwave: /\bmicrowave\b/i.test(methodText),
      };
      expect(dinner.appliances).toEqual(APPLIANCES.filter((appliance) => isUsed[appliance]));
    });

    it("has 2 or 3 shortcuts", () => {
      expect([2, 3]).toContain(dinner.shortcuts.length);
    });

    it("keeps shortcuts to 80 characters", () => {
      expect(dinner.shortcuts.filter((shortcut) => shortcut.length > 80)).toEqual([]);
    });

    it("has 1 or 2 sentences on leftovers", () => {
      expect(dinner.leftovers).toMatch(/^([^.]+\.){1,2}$/);
    });
  });

  describe("equipment", () => {
    it("has at least one entry", () => {
      expect(equipmentIds).not.toHaveLength(0);
    });

    it("has washCount entries", () => {
      expect(equipmentIds).toHaveLength(dinner.washCount);
    });

    it("is exactly the equipment that the method names", () => {
      const namedIds = [...CATALOG.equipmentById.values()]
        .filter(({ id, name }) =>
          methodText.includes(id === "knife-and-board" ? "board" : name.toLowerCase()),
        )
        .map(({ id }) => id);
      expect([...equipmentIds].sort()).toEqual(namedIds.sort());
    });
  });

  describe("ingredients", () => {
    it("exist in the catalogue", () => {
      expect(ingredientIds.filter((id) => !CATALOG.ingredientsById.has(id))).toEqual([]);
    });

    it("are unique", () => {
      expect(new Set(ingredientIds).size).toBe(ingredientIds.length);
    });

    it("have valid units and default units", () => {
      const defaultUnits = ingredientIds.map((id) => getIngredient(id).unit);
      const units = [...ingredients.map(getUnit), ...defaultUnits];
      expect(units.filter((unit) => !UNITS.includes(unit))).toEqual([]);
    });

    it("have positive quantities", () => {
      expect(ingredients.filter((entry) => entry.qtyPerPerson <= 0)).toEqual([]);
    });

    it("have quantities in multiples of 5 for g and ml, and of 0.25 otherwise", () => {
      const invalid = ingredients.filter((entry) => {
        const increment = ["g", "ml"].includes(getUnit(entry)) ? 5 : 0.25;
        return entry.qtyPerPerson % increment !== 0;
      });
      expect(invalid).toEqual([]);
    });

    it("have integer quantities when indivisible", () => {
      const indivisible = ingredients.filter((entry) =>
        INDIVISIBLE_IDS.includes(entry.ingredientId),
      );
      expect(indivisible.filter((entry) => !Number.isInteger(entry.qtyPerPerson))).toEqual([]);
    });

    it("have a note when the form changes the cooking time", () => {
      const formDependent = ingredients.filter((entry) =>
        ["chicken", "salmon", "rice", "noodles"].includes(entry.ingredientId),
      );
      expect(formDependent.filter((entry) => entry.note === undefined)).toEqual([]);
    });

    it("have lower-case notes of at most 40 characters", () => {
      const notes = ingredients.flatMap((entry) => entry.note ?? []);
      expect(notes.filter((note) => !/^[^A-Z]{1,40}$/.test(note))).toEqual([]);
    });

    it("are exactly the ingredients that the steps list", () => {
      expect(new Set(steps.flatMap((step) => step.ingredientIds))).toEqual(new Set(ingredientIds));
    });

    it("appear in one step each, unless the unit is toTaste", () => {
      const listedIds = steps.flatMap((step) => step.ingredientIds);
      const repeated = ingredients
        .filter((entry) => getUnit(entry) !== "toTaste")
        .filter((entry) => listedIds.filter((id) => id === entry.ingredientId).length > 1);
      expect(repeated).toEqual([]);
    });
  });

  describe("steps", () => {
    it("number 3 to 7", () => {
      expect([3, 4, 5, 6, 7]).toContain(steps.length);
    });

    it("have valid modes", () => {
      expect(steps.filter((step) => !["feet", "sit"].includes(step.mode))).toEqual([]);
    });

    it("have at most 170 characters", () => {
      expect(steps.filter((step) => step.text.length > 170)).toEqual([]);
    });

    it("have positive integer durations", () => {
      const durations = steps.map((step) => step.durationMin);
      expect(durations.filter((minutes) => !Number.isInteger(minutes) || minutes < 1)).toEqual([]);
    });

    it("name each ingredient that they list", () => {
      const unnamedIds = steps.flatMap((step) =>
        step.ingredientIds.filter((id) => !mentionsIngredient(step.text, id)),
      );
      expect(unnamedIds).toEqual([]);
    });

    it('qualify optional ingredients with "any" or "if"', () => {
      const stepsWithOptional = steps.filter((step) =>
        step.ingredientIds.some((id) => optionalIds.includes(id)),
      );
      expect(stepsWithOptional.filter((step) => !/\b(any|if)\b/i.test(step.text))).toEqual([]);
    });

    it("contain no numerals other than temperatures and times", () => {
      const remainingText = methodText
        .replace(TEMPERATURE_PATTERN, "")
        .replace(/\d+[ -](minute|second)/g, "");
      expect(remainingText).not.toMatch(/[\d¼½¾]/);
    });

    it("give each temperature in °C and °F", () => {
      expect(methodText.replace(TEMPERATURE_PATTERN, "")).not.toContain("°");
    });
  });

  describe("timers", () => {
    const timedSteps = steps.filter((step) => step.timerSec !== null);

    it("last as long as their steps", () => {
      expect(timedSteps.filter((step) => step.timerSec !== step.durationMin * 60)).toEqual([]);
    });

    it("have a label if and only if they have a duration", () => {
      expect(steps.filter((step) => step.timerLabel !== null)).toEqual(timedSteps);
    });

    it("have distinct labels", () => {
      expect(new Set(timedSteps.map((step) => step.timerLabel)).size).toBe(timedSteps.length);
    });
  });

  describe("concurrent steps", () => {
    it("follow a sit step with a timer", () => {
      const invalid = groupConcurrentSteps(steps).filter(
        ({ parent }) => parent.mode !== "sit" || parent.timerSec === null,
      );
      expect(invalid).toEqual([]);
    });

    it("fit within the duration of that step", () => {
      const invalid = groupConcurrentSteps(steps).filter(
        ({ parent, children }) => sumDurations(children) > parent.durationMin,
      );
      expect(invalid).toEqual([]);
    });
  });

  describe("food safety", () => {
    it("gives the cooked-through temperature of raw meat, fish and eggs", () => {
      const expected = ingredientIds.flatMap((id) => SAFE_TEMPERATURES_BY_ID[id] ?? []);
      expect(expected.filter((temperature) => !methodText.includes(temperature))).toEqual([]);
    });

    it("says to wash hands in each step that handles raw meat or fish", () => {
      const handlingSteps = steps.filter((step) =>
        step.ingredientIds.some((id) => RAW_MEAT_AND_FISH_IDS.includes(id)),
      );
      expect(handlingSteps.filter((step) => !/wash your hands/i.test(step.text))).toEqual([]);
    });
  });
});

describe("ham-egg-fold", () => {
  it.each(["ham", "eggs"])("has qtyPerPerson 1 for %s", (ingredientId) => {
    const dinner = CATALOG.dinners.find(({ id }) => id === "ham-egg-fold")!;
    expect(dinner.ingredients).toContainEqual(
      expect.objectContaining({ ingredientId, qtyPerPerson: 1 }),
    );
  });
});
