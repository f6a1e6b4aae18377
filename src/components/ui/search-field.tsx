import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { Icon } from "./icon";
import { useTheme } from "./theme-provider";

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View
      className="flex-1 flex-row items-center gap-2 rounded-full bg-surface px-4"
      style={shadows.card}
    >
      <Icon name="magnify" color="textSecondary" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 font-regular text-[16px] text-textPrimary outline-none"
      />
    </View>
  );
}
