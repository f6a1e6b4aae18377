import { z } from "zod/v3";
import { APPLIANCES, STORAGE_LOCATIONS, type Catalog } from "@/catalog/types";
import { FREE_ENTITLEMENT, PLAN_IDS } from "@/domain/entitlement";
import { ANSWER_VALUES, REJECTION_REASONS } from "@/domain/picking/check-in";
import { APPEARANCES, DEFAULT_SETTINGS } from "@/domain/settings";
import { getStorageLocations } from "@/domain/stock/stock-item";
import { isCalendarDate } from "@/domain/time";
import type { StoredDocument } from "./document";

type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

const dateSchema = z.string().refine(isCalendarDate);
const countSchema = z.number().int().nonnegative();
const timestampSchema = z.number().finite();
const servingsSchema = z.union([z.literal(1), z.literal(2), z.literal(4)]);
const capSchema = countSchema.nullable().transform((cap) => cap ?? Infinity);
const capsSchema = z.object({
  energy: capSchema,
  eatIn: capSchema,
  wash: capSchema,
  shops: capSchema,
});

const baseTimerSchema = z.object({ stepIndex: countSchema, totalSec: countSchema.positive() });
const timerSchema = z.discriminatedUnion("status", [
  baseTimerSchema.extend({ status: z.literal("running"), timerEndsAt: timestampSchema }),
  baseTimerSchema.extend({ status: z.literal("paused"), remainingSec: countSchema }),
  baseTimerSchema.extend({
    status: z.literal("finished"),
    timerEndsAt: timestampSchema,
    alarm: z.enum(["ringing", "silent", "dismissed"]),
  }),
]);

const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.enum(PLAN_IDS).nullable(),
  checkedAt: timestampSchema,
});

/**
 * Creates a schema that replaces each invalid field with its default and drops each invalid list
 * entry. It calls `onDiscard` for every value that it discards.
 */
export function createDocumentSchema(
  catalog: Catalog,
  onDiscard: () => void,
): Schema<StoredDocument> {
  /** An absent value takes `fallback` without counting as discarded. */
  function withFallback<Output>(schema: Schema<Output>, fallback: Output): Schema<Output> {
    return z.unknown().transform((value) => {
      if (value === undefined) return fallback;
      const result = schema.safeParse(value);
      if (result.success) return result.data;
      onDiscard();
      return fallback;
    });
  }

  function createListSchema<Entry>(entrySchema: Schema<Entry>): Schema<Entry[]> {
    const listSchema = z
      .array(withFallback<Entry | null>(entrySchema, null))
      .transform((entries) => entries.filter((entry) => entry !== null));
    return withFallback(listSchema, []);
  }

  const dinnerIds = new Set(catalog.dinners.map(({ id }) => id));
  const dinnerIdSchema = z.string().refine((id) => dinnerIds.has(id));

  const stockItemSchema = z
    .object({
      id: z.string(),
      ingredientId: z.string(),
      location: z.enum(STORAGE_LOCATIONS),
      addedOn: dateSchema,
      packDate: dateSchema.nullable().default(null),
      isThawed: z.boolean().default(false),
    })
    .refine(({ ingredientId, location }) => {
      const ingredient = catalog.ingredientsById.get(ingredientId);
      return ingredient !== undefined && getStorageLocations(ingredient).includes(location);
    });

  const rejectionSchema = z.object({
    id: z.string(),
    checkInId: z.string(),
    dinnerId: z.string(),
    reason: z.enum(REJECTION_REASONS),
    missingIngredientId: z.string().nullable().default(null),
  });

  const checkInSchema = z.object({
    id: z.string(),
    at: timestampSchema,
    energy: z.enum(ANSWER_VALUES.energy),
    eatIn: z.enum(ANSWER_VALUES.eatIn),
    wash: z.enum(ANSWER_VALUES.wash),
    shops: z.enum(ANSWER_VALUES.shops),
    criteria: z.object({
      caps: capsSchema,
      baseCaps: capsSchema,
      rejections: createListSchema(rejectionSchema),
      ignoresExclusions: z.boolean().default(false),
      ignoresAppliances: z.boolean().default(false),
    }),
  });

  const pickSchema = z.object({
    checkInId: z.string(),
    dinnerId: dinnerIdSchema.nullable(),
    pickedAt: timestampSchema,
    toleratedMissingCount: countSchema.default(0),
  });

  const sessionSchema = z.object({
    id: z.string(),
    dinnerId: dinnerIdSchema,
    servings: servingsSchema,
    state: z.enum(["ready", "cooking", "done"]),
    startedAt: timestampSchema,
    stepIndex: countSchema,
    checkedItemIds: createListSchema(z.string()),
    timers: createListSchema(timerSchema),
    usedStockItems: createListSchema(stockItemSchema),
  });

  const settingsSchema = z.object({
    defaultServings: withFallback(servingsSchema, DEFAULT_SETTINGS.defaultServings),
    alertsOn: withFallback(z.boolean(), DEFAULT_SETTINGS.alertsOn),
    remindersOn: withFallback(z.boolean(), DEFAULT_SETTINGS.remindersOn),
    appearance: withFallback(z.enum(APPEARANCES), DEFAULT_SETTINGS.appearance),
    disabledAppliances: createListSchema(z.enum(APPLIANCES)),
    excludedDinnerIds: createListSchema(dinnerIdSchema),
    hasRequestedNotifications: withFallback(z.boolean(), false),
    hasSeenExactAlarmPrompt: withFallback(z.boolean(), false),
  });

  return z.object({
    stock: createListSchema(stockItemSchema),
    checkIns: createListSchema(checkInSchema),
    pick: withFallback(pickSchema.nullable(), null),
    session: withFallback(sessionSchema.nullable(), null),
    cookedDinners: createListSchema(z.object({ dinnerId: z.string(), cookedOn: dateSchema })),
    settings: withFallback(settingsSchema, DEFAULT_SETTINGS),
    entitlement: withFallback(entitlementSchema, FREE_ENTITLEMENT),
  });
}
