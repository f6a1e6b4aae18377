import type { ReactElement } from "react";
import { View } from "react-native";
import { ILLUSTRATIONS, type IllustrationName } from "@/catalog/pictures/illustrations";
import { Picture } from "./picture";
import { Text } from "./text";

export function Illustration({
  name,
  size,
}: {
  name: IllustrationName;
  size: number;
}): ReactElement {
  return (
    <View className="rounded-full bg-hero">
      <Picture source={ILLUSTRATIONS[name]} size={size} />
    </View>
  );
}

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function EmptyState({ illustration, title, message }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 py-4">
      <Illustration name={illustration} size={148} />
      <Text role="heading" variant="title" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
