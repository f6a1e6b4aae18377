import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twJoin, twMerge } from "tailwind-merge";

const MIN_BOTTOM_PADDING = 16;

export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
}

/** The root of a screen. It fills the status bar area, so that content never scrolls under it. */
export function Screen({
  hasHero,
  children,
}: PropsWithChildren<{ hasHero?: boolean }>): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <View className={hasHero ? "bg-hero" : "bg-background"} style={{ height: top }} />
      {children}
    </View>
  );
}

interface ScreenBodyProps {
  hero?: ReactNode;
  /** Floats above the bottom edge of the body. */
  overlay?: ReactNode;
  /** Set when no footer or tab bar keeps the content clear of the home indicator. */
  hasBottomInset?: boolean;
  className?: string;
}

/** The scrolling part of a screen. */
export function ScreenBody({
  hero,
  overlay,
  hasBottomInset,
  className,
  children,
}: PropsWithChildren<ScreenBodyProps>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1">
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, paddingBottom: hasBottomInset ? bottom : 0 }}
      >
        {hero}
        <View className={twMerge("gap-3 px-5 pb-4 pt-3", !hero && "grow", className)}>
          {children}
        </View>
      </ScrollView>
      {overlay}
    </View>
  );
}

interface HeroProps {
  minHeight: number;
  /** Keeps the hero at `minHeight`. By default it takes the height that the content leaves free. */
  isFixed?: boolean;
}

/** The coloured panel at the top of a screen. */
export function Hero({ minHeight, isFixed, children }: PropsWithChildren<HeroProps>): ReactElement {
  return (
    <View style={{ minHeight, flexGrow: isFixed ? 0 : 1 }}>
      {/* Extends the colour into the area that an overscroll reveals. */}
      <View className="absolute inset-x-0 -top-[600px] h-[601px] bg-hero" />
      <View className="grow overflow-hidden rounded-b-hero bg-hero px-5 pt-2">{children}</View>
    </View>
  );
}

/** Pins the main action to the bottom of a screen. `isRaised` draws it as a white bar. */
export function ScreenFooter({
  isRaised,
  children,
}: PropsWithChildren<{ isRaised?: boolean }>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <View
      className={twJoin("px-5", isRaised ? "rounded-t-sheet bg-surface pt-4" : "pt-2")}
      testID="screen-footer"
      style={{ paddingBottom }}
    >
      {children}
    </View>
  );
}

/** Lays out buttons side by side, and wraps them when their labels need more width. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
