import type { CookSession } from "@/domain/cooking/session";
import { FREE_ENTITLEMENT, type Entitlement } from "@/domain/entitlement";
import type { CheckIn } from "@/domain/picking/check-in";
import type { DinnerPick } from "@/domain/picking/pick";
import type { CookedDinner } from "@/domain/picking/repeats";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import type { StockItem } from "@/domain/stock/stock-item";

export const STORAGE_KEY = "lowflame.state";
export const BACKUP_KEY_PREFIX = "lowflame.backup.";
export const FORMAT_VERSION = 1;
export const MAX_HISTORY_LENGTH = 30;

/** The persistent part of the app's state. */
export interface StoredDocument {
  stock: StockItem[];
  checkIns: CheckIn[];
  pick: DinnerPick | null;
  session: CookSession | null;
  cookedDinners: CookedDinner[];
  settings: Settings;
  entitlement: Entitlement;
}

export const EMPTY_DOCUMENT: StoredDocument = {
  stock: [],
  checkIns: [],
  pick: null,
  session: null,
  cookedDinners: [],
  settings: DEFAULT_SETTINGS,
  entitlement: FREE_ENTITLEMENT,
};

/** `JSON.stringify` writes an unlimited cap (Infinity) as null, which the schema reverses. */
export function serializeDocument(document: StoredDocument): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...document });
}
