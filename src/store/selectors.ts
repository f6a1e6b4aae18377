import type { Catalog } from "@/catalog/types";
import type { CalendarDate } from "@/domain/time";
import type { RootState } from "./types";

export const selectCatalog = (state: RootState): Catalog => state.catalog;
export const selectToday = (state: RootState): CalendarDate => state.device.today;
export const selectIsPremium = (state: RootState): boolean => state.billing.entitlement.premium;
