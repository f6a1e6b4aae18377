import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";
import { ILLUSTRATIONS } from "@/catalog/pictures/illustrations";
import type { Constraint } from "@/domain/picking/check-in";
import type { Relaxation, RelaxationOffer } from "@/domain/picking/relaxation";
import { capitalizeFirst, formatCount } from "@/domain/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useAppDispatch } from "@/hooks/use-store";
import { acceptRelaxation } from "@/store/picking/picking-thunks";
import { UndoToast } from "../kitchen/undo-toast";
import { Button } from "../ui/button";
import { Card, RowCard } from "../ui/card";
import { Icon } from "../ui/icon";
import { Picture } from "../ui/picture";
import { Row } from "../ui/row";
import { ScreenBody, ScreenFooter } from "../ui/screen";
import { Text } from "../ui/text";
import { TextButton } from "../ui/text-button";
import { DishHero } from "./dish-hero";
import {
  CAP_TEXTS,
  describeRelaxationAction,
  FALLBACK_TEXTS,
  findCapIllustration,
} from "./relaxation-text";

const TITLE = "Nothing fits just yet";

export function NoMatchView({
  offer: { relaxation, dinnerCount },
}: {
  offer: RelaxationOffer;
}): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const changeNoun = relaxation.type === "raiseCap" ? "One small change" : "One tap";
  useAnnouncement(TITLE);

  return (
    <>
      <ScreenBody
        hero={<DishHero picture={ILLUSTRATIONS["empty-bowl"]} />}
        overlay={<UndoToast />}
        className="grow justify-evenly pb-0"
      >
        <View className="gap-1.5 py-3">
          <Text role="heading" variant="title" className="text-center">
            {TITLE}
          </Text>
          <Text color="textSecondary" className="text-center">
            {`${changeNoun} opens up ${formatCount(dinnerCount, "dinner")}.`}
          </Text>
        </View>
        <NoMatchCard relaxation={relaxation} />
        <TextButton label="Change my answers" onPress={() => navigation.navigate("CheckIn")} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={describeRelaxationAction(relaxation)}
          onPress={() => dispatch(acceptRelaxation())}
        />
      </ScreenFooter>
    </>
  );
}

function NoMatchCard({ relaxation }: { relaxation: Relaxation }): ReactElement {
  const { isLargeText } = useLayoutClass();
  if (relaxation.type !== "raiseCap") {
    const { icon, heading, description } = FALLBACK_TEXTS[relaxation.type];
    return (
      <RowCard>
        <Row leading={icon} title={heading} subtitle={description} />
      </RowCard>
    );
  }

  const { constraint, previousCap, nextCap } = relaxation;
  const { heading, describeCap } = CAP_TEXTS[constraint];
  return (
    <Card
      accessible
      aria-label={`${heading}: from ${describeCap(previousCap)} to ${describeCap(nextCap)}`}
      className="gap-3"
    >
      <Text variant="heading">{heading}</Text>
      <View className={isLargeText ? "gap-2" : "flex-row gap-2"}>
        <CapTile constraint={constraint} cap={previousCap} />
        <View className="self-center">
          <Icon name={isLargeText ? "arrow-down" : "arrow-right"} color="textSecondary" />
        </View>
        <CapTile constraint={constraint} cap={nextCap} isHighlighted />
      </View>
    </Card>
  );
}

interface CapTileProps {
  constraint: Constraint;
  cap: number;
  isHighlighted?: boolean;
}

function CapTile({ constraint, cap, isHighlighted }: CapTileProps): ReactElement {
  const illustration = findCapIllustration(constraint, cap);
  const { isLargeText } = useLayoutClass();
  return (
    <View
      className={twJoin(
        "items-center rounded-button px-2 pb-3 pt-1",
        !isLargeText && "flex-1",
        isHighlighted ? "bg-accentSoft" : "bg-surfaceMuted",
      )}
    >
      <View className="h-[76px] justify-center">
        {illustration ? (
          <Picture source={ILLUSTRATIONS[illustration]} size={76} />
        ) : (
          <Icon name={CAP_TEXTS[constraint].icon} color="textSecondary" size={40} />
        )}
      </View>
      <Text
        variant="label"
        color={isHighlighted ? "accentText" : "textSecondary"}
        className="text-center"
      >
        {capitalizeFirst(CAP_TEXTS[constraint].describeCap(cap))}
      </Text>
    </View>
  );
}
