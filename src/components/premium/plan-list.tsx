import type { ReactElement } from "react";
import { View } from "react-native";
import type { PlanId } from "@/domain/entitlement";
import { joinLabels } from "@/domain/text";
import { useLayoutClass } from "@/hooks/use-layout-class";
import type { Plan } from "@/services/billing";
import { Chip } from "../ui/chip";
import { OptionCard } from "../ui/option-card";
import { Text } from "../ui/text";
import { SelectionIndicator } from "../ui/selection-indicator";
import { PLAN_TEXTS } from "./premium-text";

interface PlanListProps {
  plans: Plan[];
  selectedId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanList({ plans, selectedId, onSelect }: PlanListProps): ReactElement {
  const { isLargeText } = useLayoutClass();
  return (
    <View role="radiogroup" aria-label="Plans" className="gap-2.5">
      {plans.map(({ id, price, trialDays }) => {
        const { name, period, description } = PLAN_TEXTS[id];
        const trial = trialDays !== null && `${trialDays} days free`;
        return (
          <OptionCard
            key={id}
            label={joinLabels(name, trial, `${price} ${period}`)}
            isSelected={id === selectedId}
            onSelect={() => onSelect(id)}
          >
            <SelectionIndicator shape="radio" isChecked={id === selectedId} />
            <View className={isLargeText ? "flex-1" : "flex-1 flex-row items-center gap-2"}>
              <View className="shrink grow">
                <View className="flex-row flex-wrap items-center gap-x-2">
                  <Text variant="heading">{name}</Text>
                  {trial && <Chip label={trial} tone="accent" />}
                </View>
                <Text variant="small" color="textSecondary">
                  {trial ? "For new subscribers" : description}
                </Text>
              </View>
              <View className={isLargeText ? "items-start" : "items-end"}>
                <Text variant="heading">{price}</Text>
                <Text variant="small" color="textSecondary">
                  {period}
                </Text>
              </View>
            </View>
          </OptionCard>
        );
      })}
    </View>
  );
}
