import { z } from "zod/v3";
import { getDinner } from "@/catalog/lookup";
import type { Catalog } from "@/catalog/types";
import { findTimer, type CookSession } from "@/domain/cooking/session";
import { findStockItem } from "@/domain/stock/stock-item";
import { EMPTY_DOCUMENT, FORMAT_VERSION, type StoredDocument } from "./document";
import { createDocumentSchema } from "./schema";

export type ParseResult =
  | { type: "parsed"; document: StoredDocument; hasDiscardedData: boolean }
  | { type: "newerVersion" };

const headerSchema = z.object({ version: z.number() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Recovers every valid value from `text`, which is null before the first write. */
export function parseDocument(text: string | null, catalog: Catalog): ParseResult {
  if (text === null) return { type: "parsed", document: EMPTY_DOCUMENT, hasDiscardedData: false };

  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (header.success && header.data.version > FORMAT_VERSION) return { type: "newerVersion" };

  let hasInvalidValue = !header.success;
  const result = createDocumentSchema(catalog, () => (hasInvalidValue = true)).safeParse(json);
  const validDocument = result.data ?? EMPTY_DOCUMENT;
  const document = removeInconsistentEntries(validDocument, catalog);
  const hasInconsistency = hasLostEntries(validDocument, document);
  return { type: "parsed", document, hasDiscardedData: hasInvalidValue || hasInconsistency };
}

/** Enforces the rules that span several entries, which the schema validates one at a time. */
function removeInconsistentEntries(document: StoredDocument, catalog: Catalog): StoredDocument {
  const { stock, checkIns, pick, session } = document;
  return {
    ...document,
    stock: stock.filter((item) => findStockItem(stock, item) === item),
    pick: pick?.checkInId === checkIns.at(-1)?.id ? pick : null,
    session: session && fitSessionToSteps(session, catalog),
  };
}

/** Compares the values that `removeInconsistentEntries` can change. */
function hasLostEntries(before: StoredDocument, after: StoredDocument): boolean {
  return (
    after.stock.length !== before.stock.length ||
    after.pick !== before.pick ||
    after.session?.stepIndex !== before.session?.stepIndex ||
    after.session?.timers.length !== before.session?.timers.length
  );
}

/** An app update can change a dinner's steps while a session for it is stored. */
function fitSessionToSteps(session: CookSession, catalog: Catalog): CookSession {
  const { steps } = getDinner(catalog, session.dinnerId);
  return {
    ...session,
    stepIndex: Math.min(session.stepIndex, steps.length - 1),
    timers: session.timers.filter(
      (timer) =>
        steps[timer.stepIndex]?.timerSec && findTimer(session.timers, timer.stepIndex) === timer,
    ),
  };
}
