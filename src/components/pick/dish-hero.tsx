import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View, type ImageRequireSource } from "react-native";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { Picture } from "../ui/picture";
import { FadeInView } from "../ui/fade-in-view";
import { BackButton } from "../ui/round-button";
import { Hero } from "../ui/screen";

interface DishHeroProps {
  picture: ImageRequireSource | undefined;
  description?: string;
  /** Leaves more of the first screenful to the content. */
  isShort?: boolean;
  trailing?: ReactNode;
}

export function DishHero({ picture, description, isShort, trailing }: DishHeroProps): ReactElement {
  const { isCompact } = useLayoutClass();
  const windowHeight = useWindowDimensions().height;
  return (
    <Hero minHeight={windowHeight * (isCompact || isShort ? 0.29 : 0.37)} isFixed>
      <FadeInView style={{ position: "absolute", top: 4, bottom: 4, left: 36, right: 36 }}>
        <Picture source={picture} description={description} />
      </FadeInView>
      <View className="flex-row justify-between">
        <BackButton />
        {trailing}
      </View>
    </Hero>
  );
}
