import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { joinLabels } from "@/domain/text";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { Icon, IconTile, type IconName } from "./icon";
import { Switch } from "./switch";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface RowProps {
  title: string;
  subtitle?: string;
  /** An icon name, or an element such as a picture. */
  leading: IconName | ReactElement;
  trailing?: ReactNode;
}

/** A non-interactive row. Large text takes the width of the decorative `leading`. */
export function Row({ title, subtitle, leading, trailing }: RowProps): ReactElement {
  const { isLargeText } = useLayoutClass();
  return (
    <View className="min-h-18 flex-row items-center gap-3 py-3">
      {!isLargeText && (typeof leading === "string" ? <IconTile name={leading} /> : leading)}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

export function MenuRow({ onPress, ...row }: RowProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={joinLabels(row.title, row.subtitle)} onPress={onPress}>
      <Row trailing={<Icon name="chevron-right" color="textSecondary" />} {...row} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={joinLabels(row.title, row.subtitle)}
      aria-checked={isOn}
      isRepeatable
      onPress={() => onChange(!isOn)}
    >
      <Row {...row} trailing={<Switch isOn={isOn} />} />
    </Touchable>
  );
}
