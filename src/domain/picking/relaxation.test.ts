import { createCheckIn, createDinner, createRejection } from "../../../tests/factories";
import { createContext } from "../../../tests/pick-context";
import { applyRejection } from "./rejection";
import { findBestRelaxation, relaxConstraint } from "./relaxation";

const STRICT_CRITERIA = createCheckIn({
  energy: "empty",
  eatIn: "15",
  wash: "one",
  shops: "none",
}).criteria;
const easyDinner = createDinner("easy", { onFeetMin: 7 });
const slowDinner = createDinner("slow", { readyInMin: 20 });
const twoPanDinner = createDinner("two-pan", { washCount: 2 });

it("offers the step that admits the most dinners", () => {
  const dinners = [twoPanDinner, slowDinner, { ...slowDinner, id: "also-slow" }];

  expect(findBestRelaxation(STRICT_CRITERIA, createContext({ dinners }))).toEqual({
    relaxation: { type: "raiseCap", constraint: "eatIn", previousCap: 15, nextCap: 25 },
    dinnerCount: 2,
  });
});

it("prefers washing to time in a tie", () => {
  const { relaxation } = findBestRelaxation(
    STRICT_CRITERIA,
    createContext({ dinners: [slowDinner, twoPanDinner] }),
  );

  expect(relaxation).toMatchObject({ constraint: "wash" });
});

it("raises a cap that a rejection lowered to the next answer", () => {
  const criteria = applyRejection(STRICT_CRITERIA, createRejection("easy", "effort"), easyDinner);
  const dinners = [easyDinner, createDinner("harder", { onFeetMin: 9 })];

  expect(findBestRelaxation(criteria, createContext({ dinners })).relaxation).toMatchObject({
    previousCap: 6,
    nextCap: 10,
  });
});

it("offers to clear the rejections when no step admits a dinner", () => {
  const criteria = applyRejection(STRICT_CRITERIA, createRejection("easy", "dislike"), easyDinner);

  expect(
    findBestRelaxation(criteria, createContext({ dinners: [easyDinner] })).relaxation.type,
  ).toBe("clearRejections");
});

it("keeps earlier relaxations when it clears the rejections", () => {
  const relaxed = relaxConstraint(STRICT_CRITERIA, {
    type: "raiseCap",
    constraint: "wash",
    previousCap: 1,
    nextCap: 2,
  });
  const rejected = applyRejection(relaxed, createRejection("two-pan", "washing"), twoPanDinner);

  expect(relaxConstraint(rejected, { type: "clearRejections" })).toEqual(relaxed);
});

it.each([
  ["ignoreExclusions", { excludedDinnerIds: ["easy"] }],
  ["ignoreAppliances", { disabledAppliances: ["hob" as const] }],
  ["liftAll", { excludedDinnerIds: ["easy"], disabledAppliances: ["hob" as const] }],
])("offers %s for the settings %j", (expectedType, settings) => {
  const context = createContext({ dinners: [easyDinner], ...settings });

  expect(findBestRelaxation(STRICT_CRITERIA, context).relaxation.type).toBe(expectedType);
});
