import { CATALOG } from "./catalog";
import {
  APPLIANCES,
  type Appliance,
  type Dinner,
  type DinnerIngredient,
  type Ingredient,
  type Step,
  type Unit,
} from "./types";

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
const INDIVISIBLE_UNITS: Unit[] = ["handful", "pinch", "sprig"];
const FORM_DEPENDENT_IDS = ["chicken", "salmon", "rice", "noodles"];
const KNIFE_DEPENDENT_IDS = ["lemon", "lime", "avocado"];
const RAW_MEAT_AND_FISH_IDS = ["chicken", "salmon", "sausages", "bacon", "fish-fingers"];
const SAFE_TEMPERATURES_BY_ID: Record<string, string[]> = {
  chicken: ["74°C (165°F)"],
  salmon: ["70°C (158°F)"],
  sausages: ["71°C (160°F)", "74°C (165°F)"],
  bacon: ["71°C (160°F)"],
  "fish-fingers": ["70°C (158°F)"],
  eggs: ["74°C (165°F)"],
};
const APPLIANCE_PATTERNS: Record<Appliance, RegExp> = {
  oven: /\boven\b/i,
  hob: /\b(frying pan|saucepan)\b/i,
  microwave: /\bmicrowave\b/i,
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

function getIngredientIds(dinner: Dinner): string[] {
  return dinner.ingredients.map((entry) => entry.ingredientId);
}

function getOptionalIds(dinner: Dinner): string[] {
  return dinner.ingredients.filter((entry) => entry.optional).map((entry) => entry.ingredientId);
}

function getStepIngredientIds(dinner: Dinner): string[] {
  return dinner.steps.flatMap((step) => step.ingredientIds);
}

function getMethodText(dinner: Dinner): string {
  return dinner.steps.map((step) => step.text).join(" ");
}

function hasEquipment(dinner: Dinner, equipmentId: string): boolean {
  return dinner.equipment.some(({ id }) => id === equipmentId);
}

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size !== values.length;
}

function hasSameMembers(first: string[], second: string[]): boolean {
  return first.every((id) => second.includes(id)) && second.every((id) => first.includes(id));
}

/** Returns the id of each dinner that fails `isValid`. */
function findOffendingDinners(isValid: (dinner: Dinner) => boolean): string[] {
  return CATALOG.dinners.filter((dinner) => !isValid(dinner)).map(({ id }) => id);
}

/** Returns "dinnerId: ingredientId" for each ingredient entry that fails `isValid`. */
function findOffendingIngredients(
  isValid: (entry: DinnerIngredient, dinner: Dinner) => boolean,
): string[] {
  return CATALOG.dinners.flatMap((dinner) =>
    dinner.ingredients
      .filter((entry) => !isValid(entry, dinner))
      .map((entry) => `${dinner.id}: ${entry.ingredientId}`),
  );
}

/** Returns "dinnerId: steps[index]" for each step that fails `isValid`. */
function findOffendingSteps(isValid: (step: Step, dinner: Dinner) => boolean): string[] {
  return CATALOG.dinners.flatMap((dinner) =>
    dinner.steps.flatMap((step, index) =>
      isValid(step, dinner) ? [] : `${dinner.id}: steps[${index}]`,
    ),
  );
}

describe("a dinner", () => {
  it("has a sentence-case title of at most 32 characters", () => {
    const offendingIds = findOffendingDinners(({ title }) => /^[A-Z][^A-Z]{1,31}$/.test(title));
    expect(offendingIds).toEqual([]);
  });

  it("names no optional ingredient in the title", () => {
    const offendingIds = findOffendingIngredients(
      (entry, { title }) => !entry.optional || !mentionsIngredient(title, entry.ingredientId),
    );
    expect(offendingIds).toEqual([]);
  });

  it("sets onFeetMin to the sum of the feet steps", () => {
    const offendingIds = findOffendingDinners(
      ({ onFeetMin, steps }) =>
        onFeetMin === sumDurations(steps.filter((step) => step.mode === "feet")),
    );
    expect(offendingIds).toEqual([]);
  });

  it("keeps onFeetMin within the highest energy cap", () => {
    const offendingIds = findOffendingDinners(({ onFeetMin }) => onFeetMin <= 25);
    expect(offendingIds).toEqual([]);
  });

  it("sets readyInMin to the sum of the non-concurrent steps", () => {
    const offendingIds = findOffendingDinners(
      ({ readyInMin, steps }) =>
        readyInMin === sumDurations(steps.filter((step) => !step.isConcurrent)),
    );
    expect(offendingIds).toEqual([]);
  });

  it("derives needsShop from the required fridge ingredients", () => {
    const offendingIds = findOffendingDinners(({ needsShop, ingredients }) => {
      const freshCount = ingredients.filter(
        (entry) => !entry.optional && getIngredient(entry.ingredientId).location === "fridge",
      ).length;
      return needsShop === (["none", "few", "few"][freshCount] ?? "full");
    });
    expect(offendingIds).toEqual([]);
  });

  it("lists exactly the appliances that the method uses", () => {
    const offendingIds = findOffendingDinners((dinner) => {
      const expectedAppliances = APPLIANCES.filter((appliance) =>
        APPLIANCE_PATTERNS[appliance].test(getMethodText(dinner)),
      );
      return dinner.appliances.join() === expectedAppliances.join();
    });
    expect(offendingIds).toEqual([]);
  });

  it("has 2 or 3 shortcuts", () => {
    const offendingIds = findOffendingDinners(({ shortcuts }) => [2, 3].includes(shortcuts.length));
    expect(offendingIds).toEqual([]);
  });

  it("keeps shortcuts to 80 characters", () => {
    const offendingIds = findOffendingDinners(({ shortcuts }) =>
      shortcuts.every((shortcut) => shortcut.length <= 80),
    );
    expect(offendingIds).toEqual([]);
  });

  it("has 1 or 2 sentences on leftovers", () => {
    const offendingIds = findOffendingDinners(({ leftovers }) =>
      /^([^.]+\.){1,2}$/.test(leftovers),
    );
    expect(offendingIds).toEqual([]);
  });

  it("uses typographic apostrophes", () => {
    const offendingIds = findOffendingDinners((dinner) => !JSON.stringify(dinner).includes("'"));
    expect(offendingIds).toEqual([]);
  });
});

describe("a dinner's equipment", () => {
  it("has at least one entry", () => {
    const offendingIds = findOffendingDinners(({ equipment }) => equipment.length > 0);
    expect(offendingIds).toEqual([]);
  });

  it("has washCount entries", () => {
    const offendingIds = findOffendingDinners(
      ({ equipment, washCount }) => equipment.length === washCount,
    );
    expect(offendingIds).toEqual([]);
  });

  it("is exactly the equipment that the method names", () => {
    const offendingIds = findOffendingDinners((dinner) => {
      const namedIds = [...CATALOG.equipmentById.values()]
        .filter(({ id, name }) =>
          getMethodText(dinner).includes(id === "knife-and-board" ? "board" : name.toLowerCase()),
        )
        .map(({ id }) => id);
      const listedIds = dinner.equipment.map(({ id }) => id);
      return listedIds.sort().join() === namedIds.sort().join();
    });
    expect(offendingIds).toEqual([]);
  });

  it("includes a grater unless grated ingredients are ready-grated", () => {
    const offendingIds = findOffendingIngredients(
      ({ note = "" }, dinner) => hasEquipment(dinner, "grater") || !/(?<!ready-)grated/.test(note),
    );
    expect(offendingIds).toEqual([]);
  });

  it("includes a measuring jug unless ml quantities have a mug or spoon equivalent", () => {
    const offendingIds = findOffendingIngredients(
      (entry, dinner) =>
        getUnit(entry) !== "ml" ||
        hasEquipment(dinner, "measuring-jug") ||
        /mug|spoon/.test(entry.note ?? ""),
    );
    expect(offendingIds).toEqual([]);
  });

  it("includes a knife and board unless a note says how to cut citrus and avocado", () => {
    const offendingIds = findOffendingIngredients(
      ({ ingredientId, note = "" }, dinner) =>
        !KNIFE_DEPENDENT_IDS.includes(ingredientId) ||
        hasEquipment(dinner, "knife-and-board") ||
        /plate|table knife/.test(note),
    );
    expect(offendingIds).toEqual([]);
  });
});

describe("a dinner's ingredients", () => {
  it("exist in the catalogue", () => {
    const offendingIds = findOffendingIngredients(({ ingredientId }) =>
      CATALOG.ingredientsById.has(ingredientId),
    );
    expect(offendingIds).toEqual([]);
  });

  it("are unique", () => {
    const offendingIds = findOffendingDinners((dinner) => !hasDuplicates(getIngredientIds(dinner)));
    expect(offendingIds).toEqual([]);
  });

  it("have valid units and default units", () => {
    const offendingIds = findOffendingIngredients(
      (entry) =>
        UNITS.includes(getUnit(entry)) && UNITS.includes(getIngredient(entry.ingredientId).unit),
    );
    expect(offendingIds).toEqual([]);
  });

  it("have positive quantities", () => {
    const offendingIds = findOffendingIngredients(({ qtyPerPerson }) => qtyPerPerson > 0);
    expect(offendingIds).toEqual([]);
  });

  it("have quantities in multiples of 5 for g and ml, and of 0.25 otherwise", () => {
    const offendingIds = findOffendingIngredients((entry) => {
      const increment = ["g", "ml"].includes(getUnit(entry)) ? 5 : 0.25;
      return entry.qtyPerPerson % increment === 0;
    });
    expect(offendingIds).toEqual([]);
  });

  it("have integer quantities when the ingredient or unit is indivisible", () => {
    const offendingIds = findOffendingIngredients((entry) => {
      const isIndivisible =
        INDIVISIBLE_IDS.includes(entry.ingredientId) || INDIVISIBLE_UNITS.includes(getUnit(entry));
      return !isIndivisible || Number.isInteger(entry.qtyPerPerson);
    });
    expect(offendingIds).toEqual([]);
  });

  it("have a note when the form changes the cooking time", () => {
    const offendingIds = findOffendingIngredients(
      ({ ingredientId, note }) => !FORM_DEPENDENT_IDS.includes(ingredientId) || note !== undefined,
    );
    expect(offendingIds).toEqual([]);
  });

  it("have lower-case notes of at most 40 characters", () => {
    const offendingIds = findOffendingIngredients(
      ({ note }) => note === undefined || /^[^A-Z]{1,40}$/.test(note),
    );
    expect(offendingIds).toEqual([]);
  });

  it("are exactly the ingredients that the steps list", () => {
    const offendingIds = findOffendingDinners((dinner) =>
      hasSameMembers(getIngredientIds(dinner), getStepIngredientIds(dinner)),
    );
    expect(offendingIds).toEqual([]);
  });

  it("appear in one step each, unless the unit is toTaste", () => {
    const offendingIds = findOffendingIngredients((entry, dinner) => {
      const occurrences = getStepIngredientIds(dinner).filter((id) => id === entry.ingredientId);
      return getUnit(entry) === "toTaste" || occurrences.length <= 1;
    });
    expect(offendingIds).toEqual([]);
  });

  it("include water when the method uses the kettle", () => {
    const offendingIds = findOffendingDinners(
      (dinner) =>
        !getMethodText(dinner).includes("kettle") || getIngredientIds(dinner).includes("water"),
    );
    expect(offendingIds).toEqual([]);
  });
});

describe("a dinner's steps", () => {
  it("number 3 to 7", () => {
    const offendingIds = findOffendingDinners(
      ({ steps }) => steps.length >= 3 && steps.length <= 7,
    );
    expect(offendingIds).toEqual([]);
  });

  it("have valid modes", () => {
    const offendingIds = findOffendingSteps(({ mode }) => ["feet", "sit"].includes(mode));
    expect(offendingIds).toEqual([]);
  });

  it("count as feet time when they add ingredients", () => {
    const offendingIds = findOffendingSteps(
      ({ mode, ingredientIds }) => ingredientIds.length === 0 || mode === "feet",
    );
    expect(offendingIds).toEqual([]);
  });

  it("have at most 170 characters", () => {
    const offendingIds = findOffendingSteps(({ text }) => text.length <= 170);
    expect(offendingIds).toEqual([]);
  });

  it("have positive integer durations", () => {
    const offendingIds = findOffendingSteps(
      ({ durationMin }) => Number.isInteger(durationMin) && durationMin >= 1,
    );
    expect(offendingIds).toEqual([]);
  });

  it("name each ingredient that they list", () => {
    const offendingIds = findOffendingSteps(({ text, ingredientIds }) =>
      ingredientIds.every((id) => mentionsIngredient(text, id)),
    );
    expect(offendingIds).toEqual([]);
  });

  it('qualify optional ingredients with "any" or "if"', () => {
    const offendingIds = findOffendingSteps(({ text, ingredientIds }, dinner) => {
      const hasOptional = ingredientIds.some((id) => getOptionalIds(dinner).includes(id));
      return !hasOptional || /\b(any|if)\b/i.test(text);
    });
    expect(offendingIds).toEqual([]);
  });

  it("name the scissors when they snip", () => {
    const offendingIds = findOffendingSteps(
      ({ text }) => !/snip/i.test(text) || text.includes("scissors"),
    );
    expect(offendingIds).toEqual([]);
  });

  it("contain no numerals other than temperatures and times", () => {
    const offendingIds = findOffendingSteps(({ text }) => {
      const remainingText = text
        .replace(TEMPERATURE_PATTERN, "")
        .replace(/\d+[ -](minute|second)/g, "");
      return !/[\d¼½¾]/.test(remainingText);
    });
    expect(offendingIds).toEqual([]);
  });

  it("give each temperature in °C and °F", () => {
    const offendingIds = findOffendingSteps(
      ({ text }) => !text.replace(TEMPERATURE_PATTERN, "").includes("°"),
    );
    expect(offendingIds).toEqual([]);
  });
});

describe("a dinner's timers", () => {
  it("last as long as their steps", () => {
    const offendingIds = findOffendingSteps(
      ({ timerSec, durationMin }) => timerSec === null || timerSec === durationMin * 60,
    );
    expect(offendingIds).toEqual([]);
  });

  it("have a label if and only if they have a duration", () => {
    const offendingIds = findOffendingSteps(
      ({ timerSec, timerLabel }) => (timerSec === null) === (timerLabel === null),
    );
    expect(offendingIds).toEqual([]);
  });

  it("have distinct labels", () => {
    const offendingIds = findOffendingDinners(
      ({ steps }) => !hasDuplicates(steps.flatMap((step) => step.timerLabel ?? [])),
    );
    expect(offendingIds).toEqual([]);
  });
});

describe("a dinner's concurrent steps", () => {
  it("follow a sit step with a timer", () => {
    const offendingIds = findOffendingDinners(({ steps }) =>
      groupConcurrentSteps(steps).every(
        ({ parent }) => parent.mode === "sit" && parent.timerSec !== null,
      ),
    );
    expect(offendingIds).toEqual([]);
  });

  it("fit within the duration of that step", () => {
    const offendingIds = findOffendingDinners(({ steps }) =>
      groupConcurrentSteps(steps).every(
        ({ parent, children }) => sumDurations(children) <= parent.durationMin,
      ),
    );
    expect(offendingIds).toEqual([]);
  });
});

describe("a dinner's safety text", () => {
  it("gives the cooked-through temperature of raw meat, fish and eggs", () => {
    const offendingIds = findOffendingIngredients(({ ingredientId }, dinner) => {
      const expectedTemperatures = SAFE_TEMPERATURES_BY_ID[ingredientId] ?? [];
      return expectedTemperatures.every((temperature) =>
        getMethodText(dinner).includes(temperature),
      );
    });
    expect(offendingIds).toEqual([]);
  });

  it("says to wash hands in each step that handles raw meat or fish", () => {
    const offendingIds = findOffendingSteps(({ text, ingredientIds }) => {
      const handlesRawFood = ingredientIds.some((id) => RAW_MEAT_AND_FISH_IDS.includes(id));
      return !handlesRawFood || /wash your hands/i.test(text);
    });
    expect(offendingIds).toEqual([]);
  });

  it("says to turn off the hob or oven", () => {
    const offendingIds = findOffendingDinners((dinner) => {
      const needsTurningOff = dinner.appliances.some((appliance) => appliance !== "microwave");
      return !needsTurningOff || /turn off/i.test(getMethodText(dinner));
    });
    expect(offendingIds).toEqual([]);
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
