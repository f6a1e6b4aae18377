import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { Icon, type IconName } from "./icon";
import { Panel } from "./panel";
import { Text } from "./text";
import { TextButton } from "./text-button";
import { TONES, type Tone } from "./tones";

export interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  actions?: { label: string; onPress: () => void }[];
}

export function Notice({
  tone,
  icon,
  title,
  message,
  actions,
  children,
}: PropsWithChildren<NoticeProps>): ReactElement {
  const { isLargeText } = useLayoutClass();
  const color = TONES[tone].foreground;
  return (
    <Panel tone={tone} className="flex-row gap-3 rounded-card px-4 py-3">
      {!isLargeText && <Icon name={icon} color={color} size={22} />}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {message !== undefined && <Text variant="small">{message}</Text>}
        {children}
        {actions && (
          <View className="-mb-2.5 -ml-2 flex-row flex-wrap gap-x-2">
            {actions.map(({ label, onPress }) => (
              <TextButton key={label} label={label} color={color} onPress={onPress} />
            ))}
          </View>
        )}
      </View>
    </Panel>
  );
}
