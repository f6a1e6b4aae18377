import { registerDefinition } from "./definitions";
import { drawElement, drawGroup } from "./shapes";

export function applyBlur(deviation: number, markup: string): string {
  const filter = registerDefinition(
    "filter",
    { x: "-70%", y: "-70%", width: "240%", height: "240%", "color-interpolation-filters": "sRGB" },
    drawElement("feGaussianBlur", { stdDeviation: deviation }),
  );
  return drawGroup({ filter }, markup);
}

export function clipToPath(pathData: string, markup: string): string {
  const clipPath = registerDefinition("clipPath", {}, drawElement("path", { d: pathData }));
  return drawGroup({ "clip-path": clipPath }, markup);
}
