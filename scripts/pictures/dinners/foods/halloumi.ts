import {
  applyBlur,
  applyMaterial,
  buildBlob,
  clipToPath,
  defineMaterial,
  drawPath,
  placePart,
  repeatMarkup,
  stackLayers,
  type MaterialOptions,
  type Placement,
  type Random,
} from "../core";

const HALLOUMI_OPTIONS: Partial<MaterialOptions> = {
  warp: 11,
  warpFrequency: 0.025,
  bevel: 5,
  height: 13,
  bump: 0.2,
  bumpFrequency: 0.04,
  shade: { red: ".68 .77 .85 .9 .94", green: ".48 .62 .77 .88 .94", blue: ".2 .38 .62 .85 .94" },
};
const SIDE_MATERIAL = defineMaterial({
  ...HALLOUMI_OPTIONS,
  gloss: 0.3,
  elevation: 13,
  shadowOpacity: 0.75,
});
const FACE_MATERIAL = defineMaterial({
  ...HALLOUMI_OPTIONS,
  relief: 0.12,
  gloss: 0.85,
  shininess: 50,
  specularGain: 2.2,
  height: 17,
  elevation: 0,
  stains: [
    { color: "#c46410", frequency: 0.035, threshold: 0.52, gain: 7, opacity: 0.6 },
    { color: "#ffdc88", frequency: 0.05, threshold: 0.61, gain: 8, opacity: 0.5 },
  ],
});
const SLICE_PATH =
  "M-92-50H72Q108-50 108-16V18Q108 50 72 50H-92Q-108 50-108 36V12Q-106 2-96 0Q-106-2-108-12V-36Q-108-50-92-50Z";

/** Draws the irregular browning of the areas that touch the pan. */
function drawBrowning(random: Random): string {
  return repeatMarkup(4, (index) => {
    const center = { x: index * 44 - 66, y: random.range(-12, 12) };
    const patch = buildBlob(random, { ...center, radiusX: 34, radiusY: 27, jitter: 0.4 });
    const core = buildBlob(random, {
      x: center.x + random.range(-14, 14),
      y: random.range(-18, 18),
      radiusX: 18,
      radiusY: 12,
      jitter: 0.5,
    });
    return stackLayers(
      applyBlur(4, drawPath(patch, "#c8660e", { opacity: 0.75 })),
      applyBlur(4, drawPath(core, "#843008", { opacity: 0.65 })),
    );
  });
}

/** Draws a fried slice, 216 long and 100 wide, along the x axis. */
export function drawHalloumiSlice(random: Random, placement: Placement): string {
  const side = placePart(
    { ...placement, x: placement.x + 9, y: placement.y + 13 },
    drawPath(SLICE_PATH, "#fff4d8"),
  );
  const crust = drawPath(
    buildBlob(random, { radiusX: 96, radiusY: 39, jitter: 0.12, vertexCount: 12 }),
    "#eca028",
  );
  const face = placePart(
    placement,
    drawPath(SLICE_PATH, "#ffecbc"),
    clipToPath(SLICE_PATH, applyBlur(3, crust) + drawBrowning(random)),
  );
  return stackLayers(applyMaterial(SIDE_MATERIAL, side), applyMaterial(FACE_MATERIAL, face));
}
