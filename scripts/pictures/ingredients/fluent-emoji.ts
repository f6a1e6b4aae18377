/** Ingredients that Fluent Emoji depicts. Its MIT notice is assets/licenses/fluent-emoji.txt. */
import { readFileSync } from "node:fs";
import { transformParts, type Markup } from "./svg";

type IconsByName = Record<string, { body: string }>;

/** Fluent Emoji uses a 32-unit grid. */
const GRID_SCALE = 2;

let cachedIcons: IconsByName | undefined;

/** Reads the file on first use instead of importing it, because it is about 100 MB. */
function loadIcons(): IconsByName {
  if (cachedIcons === undefined) {
    const json = readFileSync(require.resolve("@iconify-json/fluent-emoji/icons.json"), "utf8");
    cachedIcons = (JSON.parse(json) as { icons: IconsByName }).icons;
  }
  return cachedIcons;
}

function drawEmoji(name: string): Markup {
  const icon = loadIcons()[name];
  if (icon === undefined) {
    throw new Error(`Fluent Emoji has no icon named "${name}"`);
  }
  return transformParts({ scale: GRID_SCALE }, icon.body);
}

export const FLUENT_EMOJI_DRAWINGS = {
  avocado: () => drawEmoji("avocado"),
  bacon: () => drawEmoji("bacon"),
  bread: () => drawEmoji("bread"),
  broccoli: () => drawEmoji("broccoli"),
  butter: () => drawEmoji("butter"),
  carrots: () => drawEmoji("carrot"),
  cheese: () => drawEmoji("cheese-wedge"),
  dumplings: () => drawEmoji("dumpling"),
  eggs: () => drawEmoji("egg"),
  garlic: () => drawEmoji("garlic"),
  lemon: () => drawEmoji("lemon"),
  lime: () => drawEmoji("lime"),
  onion: () => drawEmoji("onion"),
  potatoes: () => drawEmoji("potato"),
  salt: () => drawEmoji("salt"),
  water: () => drawEmoji("droplet"),
};
