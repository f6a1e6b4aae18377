/** The Lowflame mark, 21 units tall and centred on (12, 12). */
import {
  applyOpacity,
  defineLinearGradient,
  fillPath,
  fillRect,
  strokePath,
  transformParts,
  type Markup,
} from "../ingredients/svg";

export const FLAME_VIEW_BOX = "1.25 1.25 21.5 21.5";

const OUTER_PATH =
  "M12 1.5C13 6 19.5 9 19.5 15A7.5 7.5 0 0 1 4.5 15C4.5 12.2 6 10.2 7.6 8.8C7.8 10.3 8.4 11.2 9.3 11.6C9 7.5 10 4 12 1.5Z";
const CORE_PATH =
  "M12.2 12.5C13 14.5 15.6 15.6 15.6 18.2A3.6 3.6 0 0 1 8.4 18.2C8.4 16 11 15 12.2 12.5Z";
/** Smaller than `CORE_PATH`, so that the ring below the cut-out survives at 24 dp. */
const CUT_OUT_PATH =
  "M12.2 12.4C12.9 14.1 15 15.1 15 17.3A3 3 0 0 1 9 17.3C9 15.4 11.2 14.5 12.2 12.4Z";

export function drawFlatFlame(): Markup {
  return [fillPath(OUTER_PATH, "#E8352B"), fillPath(CORE_PATH, "#FFC24A")];
}

export function drawFlameSilhouette(color: string): Markup {
  return fillPath(OUTER_PATH + CUT_OUT_PATH, color);
}

export function drawShadedFlame(): Markup {
  return [
    defineLinearGradient(
      "flame-outer",
      "vertical",
      [0, "#F85A3C"],
      [0.55, "#E8352B"],
      [1, "#CC1F22"],
    ),
    defineLinearGradient("flame-middle", "vertical", [0, "#F4502E"], [1, "#FF8A2E"]),
    defineLinearGradient("flame-core", "vertical", [0, "#FFB83A"], [1, "#FFE58A"]),
    fillPath(OUTER_PATH, "url(#flame-outer)"),
    fillPath(
      "M12.4 8.2C13.4 11.4 17.4 13 17.4 16.8A5.4 5.3 0 0 1 6.6 16.8C6.6 15.4 7.1 14.4 7.8 13.6Q9 14.4 10.4 13.8C10.6 11.6 11.3 9.8 12.4 8.2Z",
      "url(#flame-middle)",
    ),
    fillPath(CORE_PATH, "url(#flame-core)"),
    applyOpacity(0.4, strokePath("M11.6 4.2Q10.6 6 10.3 8.2", "#fff", 0.55)),
  ];
}

/** Stands `flame` on a burner. The result is 25 units tall and centred on the origin. */
export function drawOnBurner(flame: Markup, burnerColor: string): Markup {
  return transformParts(
    { x: -12, y: -14.2 },
    flame,
    fillRect(4.5, 23.4, 15, 1.7, 0.85, burnerColor),
    fillRect(8, 25.6, 8, 1.1, 0.55, burnerColor),
  );
}
