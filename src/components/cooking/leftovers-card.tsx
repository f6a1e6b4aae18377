import type { ReactElement } from "react";
import { View } from "react-native";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { Card } from "../ui/card";
import { IconTile } from "../ui/icon";
import { Text } from "../ui/text";

export function LeftoversCard({ dinnerAdvice }: { dinnerAdvice: string }): ReactElement {
  const { isLargeText } = useLayoutClass();
  return (
    <Card className="flex-row gap-3">
      {!isLargeText && <IconTile name="fridge-outline" />}
      <View className="flex-1 gap-1">
        <Text role="heading" variant="label">
          Leftovers
        </Text>
        <Text variant="small" color="textSecondary">
          Into the fridge within 2 hours, in a shallow container. Eat within 2 to 3 days. Reheat to
          74°C (165°F).
        </Text>
        <Text variant="caption" color="textSecondary">
          Guidance from Health Canada
        </Text>
        <View className="my-1 h-[1px] bg-divider" />
        <Text variant="small" color="textSecondary">
          {dinnerAdvice}
        </Text>
      </View>
    </Card>
  );
}
