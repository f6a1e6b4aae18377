import type { IllustrationName } from "@/catalog/pictures/illustrations";
import { ANSWER_VALUES, getAnswerCap, type Constraint } from "@/domain/picking/check-in";
import type { Relaxation } from "@/domain/picking/relaxation";
import { getAnswerText } from "../check-in/questions";
import type { IconName } from "../ui/icon";

interface CapText {
  heading: string;
  icon: IconName;
  describeCap: (cap: number) => string;
  describeAction: (cap: number) => string;
}

const WASH_COUNTS = ["nothing", "one thing", "two things"];

export const CAP_TEXTS: Record<Constraint, CapText> = {
  energy: {
    heading: "Time on your feet",
    icon: "battery-low",
    describeCap: (cap) => `${cap} minutes`,
    describeAction: (cap) => `Allow ${cap} minutes on my feet`,
  },
  eatIn: {
    heading: "Time until you eat",
    icon: "timer-outline",
    describeCap: (cap) => (cap === Infinity ? "no rush" : `${cap} minutes`),
    describeAction: (cap) =>
      cap === Infinity ? "Allow a longer wait" : `Wait up to ${cap} minutes`,
  },
  wash: {
    heading: "Washing up",
    icon: "water-off-outline",
    describeCap: (cap) => WASH_COUNTS[cap] ?? "don’t mind",
    describeAction: (cap) =>
      cap === Infinity ? "Allow more washing up" : `Allow ${WASH_COUNTS[cap]} to wash`,
  },
  shops: {
    heading: "Shops",
    icon: "basket-off-outline",
    describeCap: (cap) => {
      if (cap === 0) return "staying in";
      return cap === Infinity ? "a full shop" : "a couple of things";
    },
    describeAction: (cap) => (cap === Infinity ? "Allow a full shop" : "Grab a couple of things"),
  },
};

interface FallbackText {
  icon: IconName;
  heading: string;
  description: string;
  action: string;
}

export const FALLBACK_TEXTS: Record<Exclude<Relaxation["type"], "raiseCap">, FallbackText> = {
  clearRejections: {
    icon: "history",
    heading: "The ones you passed on",
    description: "You’ve seen everything that fits tonight. One of them may look better now.",
    action: "Bring back the ones I passed on",
  },
  ignoreExclusions: {
    icon: "eye-off-outline",
    heading: "Never suggested",
    description: "Something you asked not to see would fit. This is for tonight only.",
    action: "Include those tonight",
  },
  ignoreAppliances: {
    icon: "stove",
    heading: "What you can cook with",
    description:
      "Something would fit with an appliance you switched off. This is for tonight only.",
    action: "Allow any appliance tonight",
  },
  liftAll: {
    icon: "silverware-fork-knife",
    heading: "Every limit",
    description: "No single change is enough, so we’ll set them all aside for tonight only.",
    action: "Show me anything",
  },
};

/** Returns the illustration of the answer whose cap is `cap`. A rejection can set a cap that has none. */
export function findCapIllustration(
  constraint: Constraint,
  cap: number,
): IllustrationName | undefined {
  const answer = ANSWER_VALUES[constraint].find((value) => getAnswerCap(constraint, value) === cap);
  return answer && getAnswerText(constraint, answer).illustration;
}

export function describeRelaxationAction(relaxation: Relaxation): string {
  return relaxation.type === "raiseCap"
    ? CAP_TEXTS[relaxation.constraint].describeAction(relaxation.nextCap)
    : FALLBACK_TEXTS[relaxation.type].action;
}
