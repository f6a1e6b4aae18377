export const ANSWER_VALUES = {
  energy: ["empty", "low", "okay"],
  eatIn: ["15", "25", "40", "norush"],
  wash: ["one", "two", "any"],
  shops: ["none", "few", "full"],
} as const;

/** A check-in question. Each one sets the cap of the same name. */
export type Constraint = keyof typeof ANSWER_VALUES;
export type Answers = { [C in Constraint]: (typeof ANSWER_VALUES)[C][number] };

/** Inclusive maximums of `onFeetMin`, `readyInMin`, `washCount` and missing ingredients. */
export type Caps = Record<Constraint, number>;

export const REJECTION_REASONS = ["effort", "washing", "missing", "dislike"] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export interface Rejection {
  id: string;
  checkInId: string;
  dinnerId: string;
  reason: RejectionReason;
  /** The ingredient that the user named with reason `missing`. */
  missingIngredientId: string | null;
}

/** The filters of one check-in, as rejections and relaxations have changed them. */
export interface PickCriteria {
  caps: Caps;
  /** The caps with relaxations applied and rejections disregarded. */
  baseCaps: Caps;
  rejections: Rejection[];
  ignoresExclusions: boolean;
  ignoresAppliances: boolean;
}

export interface CheckIn extends Answers {
  id: string;
  at: number;
  criteria: PickCriteria;
}

export const FIRST_RUN_ANSWERS: Answers = {
  energy: "low",
  eatIn: "norush",
  wash: "any",
  shops: "few",
};

/** The cap of each answer. */
const ANSWER_CAPS: { [C in Constraint]: Record<Answers[C], number> } = {
  energy: { empty: 10, low: 15, okay: 25 },
  eatIn: { "15": 15, "25": 25, "40": 40, norush: Infinity },
  wash: { one: 1, two: 2, any: Infinity },
  shops: { none: 0, few: 2, full: Infinity },
};

export function getAnswerCap<C extends Constraint>(constraint: C, answer: Answers[C]): number {
  return ANSWER_CAPS[constraint][answer];
}

/** Returns the lowest answer cap above `cap`, or undefined when no answer allows more. */
export function findNextCap(constraint: Constraint, cap: number): number | undefined {
  return Object.values<number>(ANSWER_CAPS[constraint]).find((answerCap) => answerCap > cap);
}

export function createCriteria(answers: Answers): PickCriteria {
  const caps: Caps = {
    energy: getAnswerCap("energy", answers.energy),
    eatIn: getAnswerCap("eatIn", answers.eatIn),
    wash: getAnswerCap("wash", answers.wash),
    shops: getAnswerCap("shops", answers.shops),
  };
  return {
    caps,
    baseCaps: caps,
    rejections: [],
    ignoresExclusions: false,
    ignoresAppliances: false,
  };
}
