import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Icon, type IconName } from "./icon";
import { useTheme } from "./theme-provider";
import { Touchable } from "./touchable";

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function RoundButton({ icon, label, onPress }: RoundButtonProps): ReactElement {
  const { shadows } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="size-12 items-center justify-center rounded-full bg-surface"
      style={shadows.card}
    >
      <Icon name={icon} size={26} />
    </Touchable>
  );
}

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <RoundButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />;
}
