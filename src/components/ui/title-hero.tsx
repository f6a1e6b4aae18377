import type { PropsWithChildren, ReactElement } from "react";
import { View, type ImageRequireSource } from "react-native";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { Picture } from "./picture";
import { Hero } from "./screen";
import { Text } from "./text";

interface TitleHeroProps {
  title: string;
  subtitle: string;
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
    <Hero className={isCompact ? "min-h-[150px]" : "min-h-[190px]"}>
      <View className="grow flex-row">
        <View className="shrink justify-between pb-6">
          <View>{children}</View>
          <View className="gap-2 pt-2">
            <Text role="heading" variant={isCompact ? "title" : "display"}>
              {title}
            </Text>
            <Text>{subtitle}</Text>
          </View>
        </View>
        {!isLargeText && (
          <View className="mb-3 ml-4 flex-1 justify-center">
            <View className="absolute left-0 aspect-square h-full max-h-[360px] min-h-[200px]">
              <Picture source={picture} />
            </View>
          </View>
        )}
      </View>
    </Hero>
  );
}
