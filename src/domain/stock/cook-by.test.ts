import { CATALOG } from "@/catalog/catalog";
import { getIngredient } from "@/catalog/lookup";
import { createItem, TODAY } from "../../../tests/factories";
import { formatRelativeDay } from "../format-time";
import { getTimestampAtHour, toCalendarDate } from "../time";
import { calculateCookBy, getCookByStatus } from "./cook-by";
import { validateStockDate } from "./date-validation";
import type { StockItem } from "./stock-item";

function getCookBy(ingredientId: string, overrides: Partial<StockItem> = {}) {
  return calculateCookBy(createItem(ingredientId, overrides), getIngredient(CATALOG, ingredientId));
}

describe.each([
  ["Pacific/Kiritimati", "2027-01-13"],
  ["Asia/Kolkata", "2027-01-12"],
  ["Europe/London", "2027-01-12"],
  ["America/Santiago", "2027-01-12"],
  ["America/Los_Angeles", "2027-01-12"],
  ["Pacific/Pago_Pago", "2027-01-11"],
])("in %s", (timeZone, expectedLocalDate) => {
  beforeEach(() => setTimeZone(timeZone));

  it("takes the calendar date from local time", () => {
    expect(toCalendarDate(Date.parse("2027-01-12T10:30:00Z"))).toBe(expectedLocalDate);
  });

  it.each([
    ["chicken", "2027-01-13"],
    ["sausages", "2027-01-13"],
    ["salmon", "2027-01-15"],
    ["ham", "2027-01-15"],
    ["bacon", "2027-01-19"],
  ])("gives %s added on 12 January a cook-by of %s", (ingredientId, expectedCookBy) => {
    expect(getCookBy(ingredientId)).toBe(expectedCookBy);
  });

  it.each([
    ["2027-03-10", "2027-03-17"],
    ["2027-03-25", "2027-04-01"],
    ["2027-08-29", "2027-09-05"],
    ["2027-11-01", "2027-11-08"],
  ])(
    "counts seven calendar days from %s across a daylight-saving change",
    (addedOn, expectedCookBy) => {
      expect(getCookBy("bacon", { addedOn })).toBe(expectedCookBy);
    },
  );

  it("names the local weekday", () => {
    expect(formatRelativeDay("2027-01-14", TODAY)).toBe("Thursday");
  });

  it("places 16:00 in local time", () => {
    expect(new Date(getTimestampAtHour("2027-03-14", 16)).getHours()).toBe(16);
  });
});

it("ignores a pack date later than the storage limit", () => {
  expect(getCookBy("chicken", { packDate: "2027-01-20" })).toBe("2027-01-13");
});

it("gives thawed salmon until the next day", () => {
  expect(getCookBy("salmon", { isThawed: true })).toBe("2027-01-13");
});

it("gives frozen food no cook-by", () => {
  expect(getCookBy("salmon", { location: "freezer" })).toBeNull();
});

it.each([
  ["2027-01-11", "overdue"],
  ["2027-01-12", "today"],
  ["2027-01-13", "tomorrow"],
  ["2027-01-14", "later"],
])("on 12 January, a cook-by of %s is %s", (cookBy, expectedStatus) => {
  expect(getCookByStatus(cookBy, TODAY)).toBe(expectedStatus);
});

it.each([
  ["packDate", "2026-12-13", null],
  ["packDate", "2026-12-12", "packDateTooOld"],
  ["addedOn", "2027-01-12", null],
  ["addedOn", "2027-01-13", "addedOnInFuture"],
  ["addedOn", "", "malformed"],
] as const)("on 12 January, %s '%s' has the error %s", (field, date, expectedError) => {
  expect(validateStockDate(field, date, TODAY)).toBe(expectedError);
});
