/** Returns the red, green and blue channels (0 to 255) of a `#rrggbb` colour. */
export function parseColor(color: string): number[] {
  if (!/^#[0-9a-f]{6}$/i.test(color)) {
    throw new Error(`color must have the form #rrggbb, received ${color}`);
  }
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function formatColor(channels: number[]): string {
  const bytes = channels.map((channel) => Math.min(255, Math.round(channel)));
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, "0")).join("")}`;
}

/** Interpolates between `from` (`ratio` 0) and `to` (`ratio` 1). */
export function mixColors(from: string, to: string, ratio: number): string {
  const target = parseColor(to);
  return formatColor(
    parseColor(from).map((channel, index) => channel * (1 - ratio) + (target[index] ?? 0) * ratio),
  );
}

/** Multiplies every channel by `factor`: below 1 darkens, above 1 brightens. */
export function scaleBrightness(color: string, factor: number): string {
  return formatColor(parseColor(color).map((channel) => channel * factor));
}
