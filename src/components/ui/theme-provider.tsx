import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { createContext, use, useEffect, type PropsWithChildren, type ReactElement } from "react";
import { useColorScheme, View } from "react-native";
import type { Appearance } from "@/domain/settings";
import { useServices } from "@/hooks/use-services";
import { THEMES, type Theme } from "@/theme";

const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Provides the theme as values, and as the CSS variables behind the Tailwind colour classes. */
export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>): ReactElement {
  const { applySystemTheme } = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[appearance === "system" ? systemScheme : appearance];
  const colorVariables = vars(
    Object.fromEntries(
      Object.entries(theme.colors).map(([name, color]) => [`--color-${name}`, color]),
    ),
  );

  useEffect(() => {
    applySystemTheme(appearance, theme.colors.background);
  }, [applySystemTheme, appearance, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      <View className="flex-1" style={colorVariables}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeContext>
  );
}
