import type { PickContext } from "./candidate";
import { findNextCap, type Caps, type Constraint, type PickCriteria } from "./check-in";
import { filterDinners } from "./filter";
import { clearRejections } from "./rejection";

export type Relaxation =
  | { type: "raiseCap"; constraint: Constraint; previousCap: number; nextCap: number }
  | { type: "clearRejections" | "ignoreExclusions" | "ignoreAppliances" | "liftAll" };

export interface RelaxationOffer {
  relaxation: Relaxation;
  dinnerCount: number;
}

const CONSTRAINT_TIE_ORDER: Constraint[] = ["wash", "eatIn", "shops", "energy"];
const FALLBACK_ORDER = ["clearRejections", "ignoreExclusions", "ignoreAppliances"] as const;
const UNLIMITED_CAPS: Caps = { energy: Infinity, eatIn: Infinity, wash: Infinity, shops: Infinity };

export function relaxConstraint(criteria: PickCriteria, relaxation: Relaxation): PickCriteria {
  switch (relaxation.type) {
    case "raiseCap": {
      const { constraint, nextCap } = relaxation;
      const baseCap = Math.max(criteria.baseCaps[constraint], nextCap);
      return {
        ...criteria,
        caps: { ...criteria.caps, [constraint]: nextCap },
        baseCaps: { ...criteria.baseCaps, [constraint]: baseCap },
      };
    }
    case "clearRejections":
      return clearRejections(criteria);
    case "ignoreExclusions":
      return { ...criteria, ignoresExclusions: true };
    case "ignoreAppliances":
      return { ...criteria, ignoresAppliances: true };
    case "liftAll":
      return {
        caps: UNLIMITED_CAPS,
        baseCaps: UNLIMITED_CAPS,
        rejections: [],
        ignoresExclusions: true,
        ignoresAppliances: true,
      };
  }
}

/**
 * Returns the one-step cap increase that admits the most dinners, else the first fallback that
 * admits any, else `liftAll`.
 */
export function findBestRelaxation(criteria: PickCriteria, context: PickContext): RelaxationOffer {
  const createOffer = (relaxation: Relaxation): RelaxationOffer => ({
    relaxation,
    dinnerCount: filterDinners(relaxConstraint(criteria, relaxation), context).length,
  });
  const capOffers = listCapIncreases(criteria.caps)
    .map(createOffer)
    .sort((first, second) => second.dinnerCount - first.dinnerCount);
  const fallbackOffers = FALLBACK_ORDER.map((type) => createOffer({ type }));
  return (
    [...capOffers, ...fallbackOffers].find(({ dinnerCount }) => dinnerCount > 0) ??
    createOffer({ type: "liftAll" })
  );
}

function listCapIncreases(caps: Caps): Relaxation[] {
  return CONSTRAINT_TIE_ORDER.flatMap((constraint) => {
    const previousCap = caps[constraint];
    const nextCap = findNextCap(constraint, previousCap);
    return nextCap === undefined ? [] : [{ type: "raiseCap", constraint, previousCap, nextCap }];
  });
}
