import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { twJoin } from "tailwind-merge";
import { ILLUSTRATIONS } from "@/catalog/pictures/illustrations";
import { ANSWER_VALUES, type Answers, type Constraint } from "@/domain/picking/check-in";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { OptionCard } from "../ui/option-card";
import { Picture } from "../ui/picture";
import { FadeInView } from "../ui/fade-in-view";
import { Text } from "../ui/text";
import { SelectionIndicator } from "../ui/selection-indicator";
import { getAnswerText, QUESTIONS, type AnswerText } from "./questions";

interface QuestionProps {
  constraint: Constraint;
  answer: Answers[Constraint];
  onAnswer: (answer: Answers[Constraint]) => void;
}

export function Question({ constraint, answer, onAnswer }: QuestionProps): ReactElement {
  const { isCompact } = useLayoutClass();
  const { title } = QUESTIONS[constraint];
  const { illustration } = getAnswerText(constraint, answer);
  useAnnouncement(title);

  return (
    <>
      {!isCompact && (
        <View className="min-h-20 grow justify-center">
          {/* Yoga applies an aspect ratio before a maximum height, so the parent holds the maximum. */}
          <View className="max-h-[220px] grow items-center">
            <View className="absolute aspect-square h-full rounded-full bg-hero">
              <FadeInView key={illustration} style={StyleSheet.absoluteFill}>
                <Picture source={ILLUSTRATIONS[illustration]} />
              </FadeInView>
            </View>
          </View>
        </View>
      )}
      <Text role="heading" variant="title" className={twJoin("text-center", !isCompact && "my-1")}>
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} className={isCompact ? "gap-2" : "gap-3"}>
        {ANSWER_VALUES[constraint].map((value) => (
          <AnswerCard
            key={value}
            text={getAnswerText(constraint, value)}
            isSelected={value === answer}
            onSelect={() => onAnswer(value)}
          />
        ))}
      </View>
    </>
  );
}

interface AnswerCardProps {
  text: AnswerText;
  isSelected: boolean;
  onSelect: () => void;
}

function AnswerCard({ text, isSelected, onSelect }: AnswerCardProps): ReactElement {
  const { isCompact, isLargeText } = useLayoutClass();
  return (
    <OptionCard
      label={`${text.label}, ${text.description}`}
      isSelected={isSelected}
      onSelect={onSelect}
    >
      {!isLargeText && (
        <View
          className={twJoin(
            "items-center justify-center rounded-tile",
            isCompact ? "size-11" : "size-13",
            isSelected ? "bg-accentSoft" : "bg-surfaceMuted",
          )}
        >
          <Picture
            source={ILLUSTRATIONS[text.flameSize ? "flame" : text.illustration]}
            size={text.flameSize}
          />
        </View>
      )}
      <View className="flex-1">
        <Text variant={isCompact ? "strong" : "heading"}>{text.label}</Text>
        <Text variant="small" color="textSecondary">
          {text.description}
        </Text>
      </View>
      <SelectionIndicator shape="radio" isChecked={isSelected} />
    </OptionCard>
  );
}
