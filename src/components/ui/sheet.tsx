import { useNavigation } from "@react-navigation/native";
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { joinLabels } from "@/domain/text";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useServices } from "@/hooks/use-services";
import { MOTION_TIMING } from "./fade-in-view";
import { useBottomPadding } from "./screen";
import { Text } from "./text";
import { usePressLock } from "./press-lock";

const ENTRY_OFFSET = 240;
const DISMISS_OFFSET = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  footer: ReactNode;
}

/** The content of a `transparentModal` route. The scrim and a downward drag both close it. */
export function Sheet({
  title,
  subtitle,
  leading,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const navigation = useNavigation();
  const { setAccessibilityFocus } = useServices();
  const { top } = useSafeAreaInsets();
  const { isLargeText } = useLayoutClass();
  const paddingBottom = useBottomPadding();
  const pressLock = usePressLock();
  const headingRef = useRef<View>(null);
  const offset = useSharedValue(ENTRY_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, MOTION_TIMING));
  }, [offset]);

  useEffect(() => {
    if (headingRef.current) setAccessibilityFocus(headingRef.current);
  }, [setAccessibilityFocus, title]);

  const closeSheet = (): void => {
    if (pressLock.tryAcquire()) navigation.goBack();
  };

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_OFFSET) navigation.goBack();
      else offset.set(withTiming(0, MOTION_TIMING));
    });

  const heading = (
    <View
      ref={headingRef}
      accessible
      role="heading"
      aria-label={joinLabels(title, subtitle)}
      className="flex-row items-center gap-4 pb-2"
    >
      {!isLargeText && leading}
      <View className="flex-1 gap-1">
        <Text variant="title">{title}</Text>
        {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
      </View>
    </View>
  );

  return (
    <GestureHandlerRootView style={{ flex: 1, justifyContent: "flex-end", paddingTop: top + 12 }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={closeSheet}
        className="absolute inset-0 bg-scrim"
      />
      <Animated.View style={[{ flexShrink: 1 }, animatedStyle]}>
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={closeSheet}
          className="shrink rounded-t-sheet bg-surface"
          style={{ paddingBottom }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="px-5">
              <View className="mb-5 mt-2.5 h-[5px] w-10 self-center rounded-full bg-border" />
              {!isLargeText && heading}
            </View>
          </GestureDetector>
          {/* Large text scrolls the heading, which would otherwise leave no height for the rows. */}
          <ScrollView key={title} alwaysBounceVertical={false} contentContainerClassName="px-5">
            {isLargeText && heading}
            {children}
          </ScrollView>
          <View className="gap-2 px-5 pt-3">{footer}</View>
        </View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}
