import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { DINNER_PICTURES } from "@/catalog/pictures/dinner-pictures";
import type { Dinner } from "@/catalog/types";
import { formatClockTime } from "@/domain/format-time";
import type { Candidate } from "@/domain/picking/candidate";
import { capitalizeFirst, formatList } from "@/domain/text";
import { MINUTE_MS } from "@/domain/time";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useClockValue } from "@/hooks/use-clock-value";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectIsCooking } from "@/store/cooking/cooking-selectors";
import { prepareDinner } from "@/store/cooking/cooking-thunks";
import { selectIsKitchenEmpty } from "@/store/stock/stock-selectors";
import { UndoToast } from "../kitchen/undo-toast";
import { Button } from "../ui/button";
import { Deferred } from "../ui/deferred";
import { RoundButton } from "../ui/round-button";
import { ButtonRow, ScreenBody, ScreenFooter } from "../ui/screen";
import { Text } from "../ui/text";
import { DishHero } from "./dish-hero";
import { PickIngredients } from "./pick-ingredients";
import { ReasonList } from "./reason-list";
import { StatsCard } from "./stats-card";

const SHOP_LABELS: Record<Dinner["needsShop"], string> = {
  none: "Cupboard dinner",
  few: "Small shop",
  full: "Bigger shop",
};

export function MatchView({ candidate }: { candidate: Candidate }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isCooking = useAppSelector(selectIsCooking);
  const { dinner } = candidate;
  useAnnouncement(`Tonight’s pick: ${dinner.title}`);

  const acceptDinner = (): void => {
    if (isCooking) {
      navigation.navigate("ReplaceSession");
    } else {
      dispatch(prepareDinner(dinner.id));
      navigation.navigate("PrepChecklist");
    }
  };

  return (
    <>
      <ScreenBody
        key={dinner.id}
        overlay={<UndoToast />}
        hero={
          <DishHero
            picture={DINNER_PICTURES[dinner.id]}
            isShort={candidate.missingCount > 0}
            description={`Picture of ${dinner.title}`}
            trailing={
              <RoundButton
                icon="tune-variant"
                label="Change my answers"
                onPress={() => navigation.navigate("CheckIn")}
              />
            }
          />
        }
      >
        <View className="gap-0.5 pt-1">
          <Text role="heading" variant="title" testID="dinner-title">
            {dinner.title}
          </Text>
          <DinnerDetails candidate={candidate} />
        </View>
        <StatsCard dinner={dinner} />
        <Deferred>
          <ReasonList candidate={candidate} />
          <PickIngredients candidate={candidate} />
        </Deferred>
      </ScreenBody>
      <ScreenFooter isRaised>
        <ButtonRow>
          <Button
            label="Not this"
            variant="secondary"
            grow={1}
            onPress={() => navigation.navigate("Rejection")}
          />
          <Button label="Cook this" icon="arrow-right" grow={3} onPress={acceptDinner} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

function DinnerDetails({
  candidate: { dinner, requirements, missingCount },
}: {
  candidate: Candidate;
}): ReactElement {
  const isKitchenEmpty = useAppSelector(selectIsKitchenEmpty);
  const readyAt = useClockValue((now) => formatClockTime(now + dinner.readyInMin * MINUTE_MS));
  const needsThawing = requirements.some(({ availability }) => availability === "thawable");
  const details = [
    `Ready at ${readyAt}${needsThawing ? " plus thawing" : ""}`,
    capitalizeFirst(formatList(dinner.appliances)) || "No hob or oven",
    isKitchenEmpty ? SHOP_LABELS[dinner.needsShop] : missingCount > 0 && `${missingCount} missing`,
  ];
  return (
    <Text variant="small" color="textSecondary">
      {details.filter(Boolean).join(" · ")}
    </Text>
  );
}
