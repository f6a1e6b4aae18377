import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View, type DimensionValue, type ImageRequireSource } from "react-native";

interface PictureProps {
  source: ImageRequireSource | undefined;
  /** Width and height. The default fills the parent. */
  size?: DimensionValue;
  opacity?: number;
  /** Omit for a decorative picture. */
  description?: string;
}

export function Picture({
  source,
  size = "100%",
  opacity,
  description,
}: PictureProps): ReactElement {
  return (
    <Image
      source={source}
      contentFit="contain"
      accessible={description !== undefined}
      accessibilityLabel={description ?? ""}
      style={{ width: size, height: size, opacity }}
    />
  );
}

export function PictureTile({ source }: Pick<PictureProps, "source">): ReactElement {
  return (
    <View className="size-11 items-center justify-center rounded-tile bg-surfaceMuted">
      <Picture source={source} size={34} />
    </View>
  );
}
