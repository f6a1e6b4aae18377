import type { IllustrationName } from "@/catalog/pictures/illustrations";
import type { Answers, Constraint } from "@/domain/picking/check-in";

export interface AnswerText {
  label: string;
  description: string;
  summary: string;
  illustration: IllustrationName;
  /** Shows a flame of this size as the thumbnail, where the illustrations differ too little. */
  flameSize?: number;
}

type Questions = { [C in Constraint]: { title: string; answers: Record<Answers[C], AnswerText> } };

export const QUESTION_ORDER: Constraint[] = ["energy", "eatIn", "wash", "shops"];

export const QUESTIONS: Questions = {
  energy: {
    title: "How much energy\nhave you got?",
    answers: {
      empty: {
        label: "Empty",
        description: "Up to 10 minutes on your feet",
        summary: "Empty",
        illustration: "energy-empty",
        flameSize: 18,
      },
      low: {
        label: "Low",
        description: "Up to 15 minutes on your feet",
        summary: "Low",
        illustration: "energy-low",
        flameSize: 28,
      },
      okay: {
        label: "Okay",
        description: "Up to 25 minutes on your feet",
        summary: "Okay",
        illustration: "energy-okay",
        flameSize: 38,
      },
    },
  },
  eatIn: {
    title: "When do you want to eat?",
    answers: {
      "15": {
        label: "In 15 minutes",
        description: "I’m hungry now",
        summary: "15 min",
        illustration: "time-15",
      },
      "25": {
        label: "In 25 minutes",
        description: "Fairly soon",
        summary: "25 min",
        illustration: "time-25",
      },
      "40": {
        label: "In 40 minutes",
        description: "I can wait a bit",
        summary: "40 min",
        illustration: "time-40",
      },
      norush: {
        label: "No rush",
        description: "Whenever it’s ready",
        summary: "No rush",
        illustration: "time-norush",
      },
    },
  },
  wash: {
    title: "How much washing up\ncan you face?",
    answers: {
      one: {
        label: "One thing",
        description: "Plates and cutlery aside",
        summary: "1 to wash",
        illustration: "wash-one",
      },
      two: {
        label: "Two things",
        description: "A pan and a board, say",
        summary: "2 to wash",
        illustration: "wash-two",
      },
      any: {
        label: "Don’t mind",
        description: "That’s tomorrow’s problem",
        summary: "Any washing",
        illustration: "wash-any",
      },
    },
  },
  shops: {
    title: "Are you going to the shops?",
    answers: {
      none: {
        label: "Not leaving the house",
        description: "Only what I have in",
        summary: "No shop",
        illustration: "shops-none",
      },
      few: {
        label: "A couple of things",
        description: "I could pop out for two items",
        summary: "Small shop",
        illustration: "shops-few",
      },
      full: {
        label: "Happy to do a full shop",
        description: "Whatever it needs",
        summary: "Full shop",
        illustration: "shops-full",
      },
    },
  },
};

export function getAnswerText<C extends Constraint>(constraint: C, answer: Answers[C]): AnswerText {
  return QUESTIONS[constraint].answers[answer];
}

export function summarizeAnswers(answers: Answers): string {
  return QUESTION_ORDER.map(
    (constraint) => getAnswerText(constraint, answers[constraint]).summary,
  ).join(" · ");
}
