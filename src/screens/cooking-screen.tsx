import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { getDinner } from "@/catalog/lookup";
import type { Dinner } from "@/catalog/types";
import { StepPage } from "@/components/cooking/step-page";
import { TimerPills } from "@/components/cooking/timer-pills";
import { Button } from "@/components/ui/button";
import { ProgressHeader } from "@/components/ui/headers";
import { Icon } from "@/components/ui/icon";
import { RoundButton } from "@/components/ui/round-button";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { findTimer, type CookSession } from "@/domain/cooking/session";
import { estimateReadyAt } from "@/domain/cooking/timeline";
import { formatClockTime } from "@/domain/format-time";
import { useAlarmAnnouncement } from "@/hooks/use-alarm-announcement";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useClockValue } from "@/hooks/use-clock-value";
import { useStateOrGoBack } from "@/hooks/use-state-or-go-back";
import { useFinishCooking } from "@/hooks/use-finish-cooking";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectCookingSession, selectHasRunningTimer } from "@/store/cooking/cooking-selectors";
import { setStepIndex } from "@/store/cooking/cooking-slice";
import { selectShouldOfferExactAlarms } from "@/store/notifications/notification-selectors";

export function CookingScreen(): ReactElement {
  const { keepAwake } = useServices();
  const session = useStateOrGoBack(selectCookingSession);
  useAlarmAnnouncement();

  // Only sheets ever cover this screen, and the display must stay on under them too.
  useEffect(() => {
    keepAwake.start();
    return () => keepAwake.stop();
  }, [keepAwake]);

  return <Screen>{session && <CookingSteps session={session} />}</Screen>;
}

function CookingSteps({ session }: { session: CookSession }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const finishCooking = useFinishCooking();
  const { catalog, notifications, Pager } = useServices();
  const shouldOfferExactAlarms =
    useAppSelector(selectShouldOfferExactAlarms) && notifications.requiresExactAlarmSetting;
  const hasRunningTimer = useAppSelector(selectHasRunningTimer);
  const { stepIndex, servings } = session;
  const dinner = getDinner(catalog, session.dinnerId);
  const deferredStepIndex = useDeferredValue(stepIndex, Infinity);
  const { isLargeText } = useLayoutClass();
  // Until the step's timer has started, its button is the main action.
  const isTimerUnstarted =
    Boolean(dinner.steps[stepIndex]?.timerSec) && !findTimer(session.timers, stepIndex);
  const isLastStep = stepIndex === dinner.steps.length - 1;

  const showStep = (index: number): void => void dispatch(setStepIndex(index));
  const confirmLeaving = (): void => navigation.navigate("LeaveCooking");
  const finishDinner = hasRunningTimer
    ? (): void => navigation.navigate("FinishCooking")
    : finishCooking;

  useEffect(() => {
    if (shouldOfferExactAlarms) navigation.navigate("ExactAlarms");
  }, [shouldOfferExactAlarms, navigation]);

  useBackHandler(hasRunningTimer, confirmLeaving);
  useAnnouncement(`Step ${stepIndex + 1}. ${dinner.steps[stepIndex]?.text}`);

  return (
    <>
      <ProgressHeader
        noun="Step"
        index={stepIndex}
        count={dinner.steps.length}
        detail={<ReadyTime dinner={dinner} session={session} />}
        leading={<RoundButton icon="close" label="Leave cooking" onPress={confirmLeaving} />}
        trailing={
          <RoundButton
            icon="format-list-checks"
            label="Checklist"
            onPress={() => navigation.navigate("SessionChecklist")}
          />
        }
      />
      <TimerPills hiddenStepIndex={isLargeText ? undefined : stepIndex} className="px-5 pt-3" />
      <Pager pageIndex={stepIndex} onPageChange={showStep}>
        {dinner.steps.map((step, index) => (
          <View key={index} aria-hidden={index !== stepIndex} className="flex-1">
            {/* A swipe can reveal only the adjacent pages. */}
            {(index === stepIndex || Math.abs(index - deferredStepIndex) <= 1) && (
              <StepPage dinner={dinner} step={step} stepIndex={index} servings={servings} />
            )}
          </View>
        ))}
      </Pager>
      <ScreenFooter>
        <View className="flex-row gap-3">
          {stepIndex > 0 && (
            <Touchable
              aria-label="Previous step"
              onPress={() => showStep(stepIndex - 1)}
              className="w-15 items-center justify-center rounded-button bg-accentSoft"
            >
              <Icon name="chevron-left" size={26} />
            </Touchable>
          )}
          <View className="flex-1">
            <Button
              label={isLastStep ? "Dinner’s ready" : "Next step"}
              {...(isTimerUnstarted
                ? { variant: "secondary" }
                : { icon: isLastStep ? "check" : "arrow-right" })}
              onPress={isLastStep ? finishDinner : () => showStep(stepIndex + 1)}
            />
          </View>
        </View>
      </ScreenFooter>
    </>
  );
}

function ReadyTime({ dinner, session }: { dinner: Dinner; session: CookSession }): ReactElement {
  const readyAt = useClockValue((now) =>
    formatClockTime(estimateReadyAt(dinner.steps, session.stepIndex, session.timers, now)),
  );
  return (
    <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.4} className="text-center">
      {`Ready at ${readyAt}`}
    </Text>
  );
}
