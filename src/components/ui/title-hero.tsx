import type { PropsWithChildren, ReactElement } from "react";
import { View, type ImageRequireSource } from "react-native";
import { twJoin } from "tailwind-merge";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { Picture } from "./picture";
import { Hero } from "./screen";
import { Text } from "./text";

interface TitleHeroProps {
  title: string;
  subtitle?: string;
  picture: ImageRequireSource | undefined;
}

/** A hero with its title at the bottom left and a dish that runs off the right edge. */
export function TitleHero({
  title,
  subtitle,
  picture,
  children,
}: PropsWithChildren<TitleHeroProps>): ReactElement {
  const { isCompact, isLargeText } = useLayoutClass();
  return (
    <Hero minHeight={isCompact ? 150 : 240}>
      <View className="grow flex-row">
        <View className="shrink justify-between pb-6">
          <View>{children}</View>
          <View className="gap-2 pt-2">
            <Text role="heading" variant={isCompact ? "title" : "display"}>
              {title}
            </Text>
            {subtitle !== undefined && <Text>{subtitle}</Text>}
          </View>
        </View>
        {!isLargeText && (
          <View className="mb-2 ml-4 flex-1 justify-center">
            <View className={twJoin("grow", isCompact ? "max-h-[220px]" : "max-h-[360px]")}>
              <View className="absolute left-0 aspect-square h-full">
                <Picture source={picture} />
              </View>
            </View>
          </View>
        )}
      </View>
    </Hero>
  );
}
