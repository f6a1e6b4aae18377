import type { ImageRequireSource } from "react-native";

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export const ILLUSTRATIONS = {
  "boiled-over": require("@assets/illustrations/boiled-over.webp") as ImageRequireSource,
  "empty-bowl": require("@assets/illustrations/empty-bowl.webp") as ImageRequireSource,
  "empty-fridge": require("@assets/illustrations/empty-fridge.webp") as ImageRequireSource,
  "energy-empty": require("@assets/illustrations/energy-empty.webp") as ImageRequireSource,
  "energy-low": require("@assets/illustrations/energy-low.webp") as ImageRequireSource,
  "energy-okay": require("@assets/illustrations/energy-okay.webp") as ImageRequireSource,
  flame: require("@assets/illustrations/flame.webp") as ImageRequireSource,
  "no-results": require("@assets/illustrations/no-results.webp") as ImageRequireSource,
  "shops-few": require("@assets/illustrations/shops-few.webp") as ImageRequireSource,
  "shops-full": require("@assets/illustrations/shops-full.webp") as ImageRequireSource,
  "shops-none": require("@assets/illustrations/shops-none.webp") as ImageRequireSource,
  "store-closed": require("@assets/illustrations/store-closed.webp") as ImageRequireSource,
  "time-15": require("@assets/illustrations/time-15.webp") as ImageRequireSource,
  "time-25": require("@assets/illustrations/time-25.webp") as ImageRequireSource,
  "time-40": require("@assets/illustrations/time-40.webp") as ImageRequireSource,
  "time-norush": require("@assets/illustrations/time-norush.webp") as ImageRequireSource,
  "wash-any": require("@assets/illustrations/wash-any.webp") as ImageRequireSource,
  "wash-one": require("@assets/illustrations/wash-one.webp") as ImageRequireSource,
  "wash-two": require("@assets/illustrations/wash-two.webp") as ImageRequireSource,
};
