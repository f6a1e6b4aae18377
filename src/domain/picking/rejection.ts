import type { Dinner } from "@/catalog/types";
import type { Caps, PickCriteria, Rejection, RejectionReason } from "./check-in";

/** Excludes `dinner` and tightens the cap that `rejection.reason` refers to. */
export function applyRejection(
  criteria: PickCriteria,
  rejection: Rejection,
  dinner: Dinner,
): PickCriteria {
  const tightenedCaps: Record<RejectionReason, Partial<Caps>> = {
    effort: { energy: dinner.onFeetMin - 1 },
    washing: { wash: dinner.washCount - 1 },
    missing: { shops: 0 },
    dislike: {},
  };
  return {
    ...criteria,
    caps: { ...criteria.caps, ...tightenedCaps[rejection.reason] },
    rejections: [...criteria.rejections, rejection],
  };
}

export function clearRejections(criteria: PickCriteria): PickCriteria {
  return { ...criteria, caps: criteria.baseCaps, rejections: [] };
}
