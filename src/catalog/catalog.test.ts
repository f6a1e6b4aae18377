import { readdirSync } from "node:fs";
import { join } from "node:path";

import { CATALOG } from "./catalog";
import equipmentEntries from "./equipment.json";
import ingredientEntries from "./ingredients.json";
import { getRequiredIngredients } from "./lookup";
import { STORAGE_LOCATIONS, type Dinner } from "./types";

const TRACKED_IDS = ["chicken", "salmon", "sausages", "bacon", "ham"];
const MEAT_AND_FISH_IDS = [...TRACKED_IDS, "tuna", "prawns", "fish-fingers"];

const ingredients = [...CATALOG.ingredientsById.values()];
const equipment = [...CATALOG.equipmentById.values()];
const allDinners = CATALOG.dinners;
const freeDinners = allDinners.filter((dinner) => !dinner.premium);

function getIds(entries: { id: string }[]): string[] {
  return entries.map((entry) => entry.id);
}

function getRequiredIds(dinner: Dinner): string[] {
  return getRequiredIngredients(CATALOG, dinner).map((entry) => entry.ingredientId);
}

function filterByRequiredId(dinners: Dinner[], ingredientId: string): Dinner[] {
  return dinners.filter((dinner) => getRequiredIds(dinner).includes(ingredientId));
}

function fitsStrictestCheckIn(dinner: Dinner): boolean {
  return dinner.onFeetMin <= 10 && dinner.readyInMin <= 15 && dinner.washCount === 1;
}

function hasNoMeatOrFish(dinner: Dinner): boolean {
  return dinner.ingredients.every((entry) => !MEAT_AND_FISH_IDS.includes(entry.ingredientId));
}

function needsNoHobOrOven(dinner: Dinner): boolean {
  return !dinner.appliances.includes("hob") && !dinner.appliances.includes("oven");
}

/** Orders dinners as the picker does with no stock: required count, then `onFeetMin`. */
function compareForEmptyKitchen(first: Dinner, second: Dinner): number {
  const countDifference = getRequiredIds(first).length - getRequiredIds(second).length;
  return countDifference || first.onFeetMin - second.onFeetMin;
}

describe("ingredients", () => {
  it("have unique ids", () => {
    expect(getIds(ingredients)).toEqual(getIds(ingredientEntries));
  });

  it("have valid locations", () => {
    const invalid = ingredients.filter(({ location }) => !STORAGE_LOCATIONS.includes(location));
    expect(getIds(invalid)).toEqual([]);
  });

  it("are each used by a dinner", () => {
    const usedIds = allDinners.flatMap((dinner) =>
      dinner.ingredients.map((entry) => entry.ingredientId),
    );
    expect(new Set(usedIds)).toEqual(new Set(getIds(ingredients)));
  });

  it("track exactly five foods", () => {
    expect(getIds(ingredients.filter(({ tracked }) => tracked))).toEqual(TRACKED_IDS);
  });

  it("start with the tracked foods", () => {
    expect(getIds(ingredients.slice(0, TRACKED_IDS.length))).toEqual(TRACKED_IDS);
  });

  it.each([
    ["chicken", 1, 1],
    ["salmon", 3, 1],
    ["sausages", 1, 1],
    ["bacon", 7, null],
    ["ham", 3, null],
  ])("give %s fridgeDays %s and thawedFridgeDays %s", (id, fridgeDays, thawedFridgeDays) => {
    expect(CATALOG.ingredientsById.get(id)).toMatchObject({ fridgeDays, thawedFridgeDays });
  });

  it("have no day limits unless tracked", () => {
    const limited = ingredients.filter(
      ({ fridgeDays, thawedFridgeDays }) => fridgeDays !== null || thawedFridgeDays !== null,
    );
    expect(getIds(limited)).toEqual(TRACKED_IDS);
  });

  it.each(TRACKED_IDS)("store %s in the fridge or the freezer", (id) => {
    expect(CATALOG.ingredientsById.get(id)).toMatchObject({
      location: "fridge",
      isFreezable: true,
    });
  });

  it("are not freezable when their location is already the freezer", () => {
    const frozen = ingredients.filter(({ location }) => location === "freezer");
    expect(getIds(frozen.filter(({ isFreezable }) => isFreezable))).toEqual([]);
  });

  it("assume only water, oil, salt and black pepper", () => {
    const assumed = ingredients.filter(({ isAssumed }) => isAssumed);
    expect(getIds(assumed)).toEqual(["water", "oil", "salt", "black-pepper"]);
  });

  it("mark only stockable cupboard foods as basics", () => {
    const basics = ingredients.filter(({ isBasic }) => isBasic);
    const invalid = basics.filter(
      ({ location, isAssumed }) => location !== "cupboard" || isAssumed,
    );
    expect(getIds(invalid)).toEqual([]);
  });

  it("have names of at most 17 characters", () => {
    expect(getIds(ingredients.filter(({ name }) => name.length > 17))).toEqual([]);
  });

  it("have lower-case nouns and aliases", () => {
    const terms = ingredients.flatMap(({ singularName, pluralName, searchAliases }) => [
      singularName,
      pluralName,
      ...searchAliases,
    ]);
    expect(terms.filter((term) => term !== term.toLowerCase())).toEqual([]);
  });

  it.each([
    ["prawns", "shrimp"],
    ["yoghurt", "yogurt"],
    ["courgette", "zucchini"],
    ["coriander", "cilantro"],
    ["spring-onions", "scallions"],
  ])("give %s the US alias %s", (id, alias) => {
    expect(CATALOG.ingredientsById.get(id)!.searchAliases).toContain(alias);
  });

  it('give every tin a "canned" alias', () => {
    const tins = ingredients.filter(({ unit }) => unit === "tin");
    const invalid = tins.filter(
      ({ searchAliases }) => !searchAliases.some((alias) => alias.startsWith("canned ")),
    );
    expect(getIds(invalid)).toEqual([]);
  });
});

describe("equipment", () => {
  it("has unique ids", () => {
    expect(getIds(equipment)).toEqual(getIds(equipmentEntries));
  });

  it("is all used by a dinner", () => {
    const usedIds = allDinners.flatMap((dinner) => getIds(dinner.equipment));
    expect(new Set(usedIds)).toEqual(new Set(getIds(equipment)));
  });

  it("has wash tips under 60 characters", () => {
    expect(getIds(equipment.filter(({ washTip }) => washTip.length >= 60))).toEqual([]);
  });
});

describe("the free dinners", () => {
  const strictestDinners = freeDinners.filter(fitsStrictestCheckIn);

  it("number 12", () => {
    expect(freeDinners).toHaveLength(12);
  });

  it("include 6 that fit the strictest check-in", () => {
    expect(strictestDinners.length).toBeGreaterThanOrEqual(6);
  });

  it("include 3 that fit the strictest check-in with at most 2 required ingredients", () => {
    const matches = strictestDinners.filter((dinner) => getRequiredIds(dinner).length <= 2);
    expect(matches.length).toBeGreaterThanOrEqual(3);
  });

  it.each(TRACKED_IDS)("include a %s dinner with onFeetMin <= 10 and washCount 1", (id) => {
    const matches = filterByRequiredId(freeDinners, id).filter(
      ({ onFeetMin, washCount }) => onFeetMin <= 10 && washCount === 1,
    );
    expect(matches).not.toHaveLength(0);
  });

  it("include a strictest chicken dinner with at most 3 required ingredients", () => {
    const matches = filterByRequiredId(strictestDinners, "chicken").filter(
      (dinner) => getRequiredIds(dinner).length <= 3,
    );
    expect(matches).not.toHaveLength(0);
  });

  it("include 5 without meat or fish", () => {
    expect(freeDinners.filter(hasNoMeatOrFish).length).toBeGreaterThanOrEqual(5);
  });

  it("include 3 that need neither hob nor oven", () => {
    expect(freeDinners.filter(needsNoHobOrOven).length).toBeGreaterThanOrEqual(3);
  });

  it("include 2 with washCount 2", () => {
    expect(freeDinners.filter(({ washCount }) => washCount === 2).length).toBeGreaterThanOrEqual(2);
  });

  it.each([
    [11, 15],
    [16, 25],
  ])("include one with onFeetMin from %i to %i", (minimum, maximum) => {
    const matches = freeDinners.filter(
      ({ onFeetMin }) => onFeetMin >= minimum && onFeetMin <= maximum,
    );
    expect(matches).not.toHaveLength(0);
  });

  it.each([300, 420])("include a timer of %i seconds", (timerSec) => {
    const steps = freeDinners.flatMap((dinner) => dinner.steps);
    expect(steps.map((step) => step.timerSec)).toContain(timerSec);
  });
});

describe("all dinners", () => {
  it("number 30", () => {
    expect(allDinners).toHaveLength(30);
  });

  it("match the files in the dinners directory by id", () => {
    const expectedFileNames = allDinners.map(({ id }) => `${id}.json`);
    expect(readdirSync(join(__dirname, "dinners")).sort()).toEqual(expectedFileNames.sort());
  });

  it("have unique titles", () => {
    expect(new Set(allDinners.map(({ title }) => title)).size).toBe(allDinners.length);
  });

  it("include 12 that fit the strictest check-in", () => {
    expect(allDinners.filter(fitsStrictestCheckIn).length).toBeGreaterThanOrEqual(12);
  });

  it("include 13 without meat or fish", () => {
    expect(allDinners.filter(hasNoMeatOrFish).length).toBeGreaterThanOrEqual(13);
  });

  it("include 6 that need neither hob nor oven", () => {
    expect(allDinners.filter(needsNoHobOrOven).length).toBeGreaterThanOrEqual(6);
  });

  it("include one that needs no appliance", () => {
    expect(allDinners.filter(({ appliances }) => appliances.length === 0)).not.toHaveLength(0);
  });

  it("include 4 with onFeetMin of 15 or more", () => {
    expect(allDinners.filter(({ onFeetMin }) => onFeetMin >= 15).length).toBeGreaterThanOrEqual(4);
  });

  it("include 3 with overlapping timers", () => {
    const matches = allDinners.filter(({ steps }) =>
      steps.some((step) => step.isConcurrent && step.timerSec !== null),
    );
    expect(matches.length).toBeGreaterThanOrEqual(3);
  });

  it.each([
    ["chicken", 4],
    ["salmon", 2],
    ["sausages", 2],
    ["bacon", 2],
    ["ham", 2],
  ])("require %s at least %i times", (id, minimumCount) => {
    expect(filterByRequiredId(allDinners, id).length).toBeGreaterThanOrEqual(minimumCount);
  });
});

// A free dinner that passes every cap and has no tie is the first pick for every check-in and tier.
describe("the top-ranked dinner with an empty kitchen", () => {
  const [topDinner, secondDinner] = [...allDinners].sort(compareForEmptyKitchen);

  it("has no tie", () => {
    expect(compareForEmptyKitchen(topDinner!, secondDinner!)).toBeLessThan(0);
  });

  it("is free", () => {
    expect(topDinner!.premium).toBe(false);
  });

  it("fits the strictest check-in", () => {
    expect(fitsStrictestCheckIn(topDinner!)).toBe(true);
  });

  it("has no meat or fish", () => {
    expect(hasNoMeatOrFish(topDinner!)).toBe(true);
  });
});
