import { CATALOG } from "@/catalog/catalog";
import type { Dinner } from "@/catalog/types";
import type { PickContext } from "@/domain/picking/candidate";
import { buildInventory } from "@/domain/stock/inventory";
import type { StockItem } from "@/domain/stock/stock-item";
import { TODAY } from "./factories";

export function createContext({
  dinners = CATALOG.dinners,
  stock = [],
  ...overrides
}: Partial<PickContext> & { dinners?: Dinner[]; stock?: StockItem[] } = {}): PickContext {
  return {
    catalog: { ...CATALOG, dinners },
    inventory: buildInventory(stock, CATALOG, TODAY),
    today: TODAY,
    isPremium: false,
    excludedDinnerIds: [],
    disabledAppliances: [],
    ...overrides,
  };
}
