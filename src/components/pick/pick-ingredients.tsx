import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { getIngredient } from "@/catalog/lookup";
import { INGREDIENT_PICTURES } from "@/catalog/pictures/ingredient-pictures";
import type { Catalog, DinnerIngredient } from "@/catalog/types";
import { scaleQuantity } from "@/domain/cooking/quantity";
import { isMissing, type Candidate, type Requirement } from "@/domain/picking/candidate";
import { formatList, joinLabels } from "@/domain/text";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectServingsForDinner } from "@/store/cooking/cooking-selectors";
import { stockMissingIngredient } from "@/store/picking/picking-thunks";
import { selectIsKitchenEmpty } from "@/store/stock/stock-selectors";
import { THAWING_ADVICE } from "../kitchen/cook-by-text";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Notice } from "../ui/notice";
import { Panel } from "../ui/panel";
import { Picture } from "../ui/picture";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

interface IngredientLine {
  ingredientId: string;
  phrase: string;
  note: string;
  isFrozen: boolean;
}

function createLine(
  { entry, availability }: Requirement,
  catalog: Catalog,
  servings: number,
): IngredientLine {
  const { ingredientId } = entry;
  const isFrozen = availability === "frozen";
  return {
    ingredientId,
    phrase: scaleQuantity(entry, getIngredient(catalog, ingredientId), servings).phrase,
    note: joinLabels(entry.note, isFrozen && "in the freezer, needs thawing"),
    isFrozen,
  };
}

export function PickIngredients({
  candidate: { dinner, requirements },
}: {
  candidate: Candidate;
}): ReactElement {
  const { catalog } = useServices();
  const servings = useAppSelector((state) => selectServingsForDinner(state, dinner.id));
  const toLine = (requirement: Requirement): IngredientLine =>
    createLine(requirement, catalog, servings);
  const getNoun = (entry: DinnerIngredient): string =>
    getIngredient(catalog, entry.ingredientId).pluralName;

  const missingLines = requirements.filter(isMissing).map(toLine);
  const stockedLines = requirements.filter((requirement) => !isMissing(requirement)).map(toLine);
  const optionalNouns = dinner.ingredients.filter(({ optional }) => optional).map(getNoun);
  const thawingNouns = requirements
    .filter(({ availability }) => availability === "thawable")
    .map(({ entry }) => getNoun(entry));

  return (
    <>
      {thawingNouns.length > 0 && (
        <Notice
          tone="warning"
          icon="snowflake-melt"
          title={`Thaw the ${formatList(thawingNouns)} first`}
          message={`That adds time. ${THAWING_ADVICE}`}
        />
      )}
      {missingLines.length > 0 && (
        <MissingList dinnerTitle={dinner.title} servings={servings} lines={missingLines} />
      )}
      {stockedLines.length > 0 && (
        <Card className="pb-2 pt-3">
          <Text role="heading" variant="strong" color="secondary">
            From your kitchen
          </Text>
          {stockedLines.map((line) => (
            <IngredientLineView key={line.ingredientId} line={line} />
          ))}
        </Card>
      )}
      {optionalNouns.length > 0 && (
        <Text variant="small" color="textSecondary" className="px-1">
          {`Nice to have: ${formatList(optionalNouns)}.`}
        </Text>
      )}
    </>
  );
}

interface MissingListProps {
  dinnerTitle: string;
  servings: number;
  lines: IngredientLine[];
}

function MissingList({ dinnerTitle, servings, lines }: MissingListProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { shareText } = useServices();
  const { isLargeText } = useLayoutClass();
  const isKitchenEmpty = useAppSelector(selectIsKitchenEmpty);

  const shareList = (): void => {
    const items = lines.map(({ phrase, note }) => `• ${phrase}${note && ` (${note})`}`);
    shareText([`${dinnerTitle}, for ${servings}:`, ...items].join("\n"));
  };
  const resolveLine = ({ ingredientId, isFrozen }: IngredientLine): void => {
    if (isFrozen) navigation.navigate("StockItem", { ingredientId, location: "freezer" });
    else dispatch(stockMissingIngredient(ingredientId));
  };

  return (
    <Panel tone="warning" className="rounded-card px-4 pb-2">
      <View className="-mr-3 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text role="heading" variant="strong" color="warning">
            {isKitchenEmpty ? "You’ll need" : "Missing"}
          </Text>
          <Text variant="small" color="textSecondary">{`Serves ${servings}`}</Text>
        </View>
        <Touchable
          aria-label="Share this list"
          onPress={shareList}
          className="size-12 items-center justify-center"
        >
          <Icon name="share-variant-outline" color="warning" size={22} />
        </Touchable>
      </View>
      {lines.map((line) => {
        const actionLabel = line.isFrozen ? "Thaw" : "I have it";
        return (
          <Touchable
            key={line.ingredientId}
            aria-label={joinLabels(line.phrase, line.note, actionLabel)}
            onPress={() => resolveLine(line)}
          >
            <IngredientLineView line={line}>
              {isLargeText ? (
                <Icon name="plus-circle-outline" color="warning" />
              ) : (
                <View className="rounded-full border border-warning px-2.5 py-1">
                  <Text variant="chip" color="warning">
                    {actionLabel}
                  </Text>
                </View>
              )}
            </IngredientLineView>
          </Touchable>
        );
      })}
    </Panel>
  );
}

function IngredientLineView({
  line,
  children,
}: {
  line: IngredientLine;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-3 py-0.5">
      <Picture source={INGREDIENT_PICTURES[line.ingredientId]} size={32} />
      <View className="flex-1">
        <Text variant="label">{line.phrase}</Text>
        {line.note !== "" && (
          <Text variant="small" color="textSecondary">
            {line.note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
