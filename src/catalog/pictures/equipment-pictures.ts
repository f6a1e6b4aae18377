import type { ImageRequireSource } from "react-native";

export const EQUIPMENT_PICTURES: Record<string, ImageRequireSource> = {
  "baking-tray": require("@assets/equipment/baking-tray.webp"),
  "frying-pan": require("@assets/equipment/frying-pan.webp"),
  grater: require("@assets/equipment/grater.webp"),
  "knife-and-board": require("@assets/equipment/knife-and-board.webp"),
  "measuring-jug": require("@assets/equipment/measuring-jug.webp"),
  "microwave-bowl": require("@assets/equipment/microwave-bowl.webp"),
  "mixing-bowl": require("@assets/equipment/mixing-bowl.webp"),
  "potato-masher": require("@assets/equipment/potato-masher.webp"),
  "roasting-tray": require("@assets/equipment/roasting-tray.webp"),
  saucepan: require("@assets/equipment/saucepan.webp"),
};
