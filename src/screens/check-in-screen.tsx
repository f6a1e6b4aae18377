import { useState, type ReactElement } from "react";
import { Question } from "@/components/check-in/question";
import { QUESTION_ORDER } from "@/components/check-in/questions";
import { Button } from "@/components/ui/button";
import { ProgressHeader } from "@/components/ui/headers";
import { BackButton, RoundButton } from "@/components/ui/round-button";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/screen";
import { FIRST_RUN_ANSWERS, type Answers } from "@/domain/picking/check-in";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useAppStore } from "@/hooks/use-store";
import { resetStack } from "@/navigation/reset-stack";
import type { RootScreenProps } from "@/navigation/routes";
import { selectLastCheckIn } from "@/store/picking/picking-selectors";
import { submitCheckIn } from "@/store/picking/picking-thunks";

export function CheckInScreen({ navigation }: RootScreenProps<"CheckIn">): ReactElement {
  const store = useAppStore();
  const [answers, setAnswers] = useState<Answers>(
    () => selectLastCheckIn(store.getState()) ?? FIRST_RUN_ANSWERS,
  );
  const [questionIndex, setQuestionIndex] = useState(0);
  const constraint = QUESTION_ORDER[questionIndex] ?? "energy";
  const isLastQuestion = questionIndex === QUESTION_ORDER.length - 1;

  useBackHandler(questionIndex > 0, () => setQuestionIndex(questionIndex - 1));

  const goForward = (): void => {
    if (isLastQuestion) {
      store.dispatch(submitCheckIn(answers));
      navigation.dispatch(resetStack("Pick"));
    } else {
      setQuestionIndex(questionIndex + 1);
    }
  };

  return (
    <Screen>
      <ProgressHeader
        noun="Question"
        index={questionIndex}
        count={QUESTION_ORDER.length}
        leading={<BackButton />}
        trailing={<RoundButton icon="chevron-right" label="Forward" onPress={goForward} />}
      />
      <ScreenBody key={constraint}>
        <Question
          constraint={constraint}
          answer={answers[constraint]}
          onAnswer={(answer) => setAnswers({ ...answers, [constraint]: answer })}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button label={isLastQuestion ? "Find my dinner" : "Next"} onPress={goForward} />
      </ScreenFooter>
    </Screen>
  );
}
