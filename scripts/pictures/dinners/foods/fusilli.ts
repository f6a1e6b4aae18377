import {
  applyMaterial,
  createRectRegion,
  defineMaterial,
  drawCircle,
  drawPath,
  mixColors,
  placePart,
  roundToTenth,
  scatterParts,
  TAU,
  type Placement,
  type Point,
  type Random,
} from "../core";

interface FusilloPlacement extends Placement {
  /** From 0 (top of a heap) to 1 (bottom). Lower pieces are darker and greener. */
  depth: number;
}

interface BladeSample extends Point {
  /** Height above the axis. */
  z: number;
  /** From 0 (axis) to 1 (ridge). */
  radialRatio: number;
}

const FUSILLI_MATERIAL = defineMaterial({
  warp: 6,
  warpFrequency: 0.018,
  bevel: 3,
  height: 12,
  bump: 0.06,
  bumpFrequency: 0.04,
  relief: 0.6,
  gloss: 0.9,
  shininess: 55,
  specularGain: 1.3,
  elevation: 12,
  shadowColor: "#1e2600",
  shadowOpacity: 0.9,
  margin: 45,
  shade: { red: ".52 .66 .8 .9 .96", green: ".52 .66 .8 .9 .96", blue: ".1 .28 .54 .82 .96" },
  stains: [{ color: "#6ea01c", frequency: 0.035, threshold: 0.52, gain: 7, opacity: 0.4 }],
});
const RIDGE_COLORS = ["#ffe68c", "#ffde7c", "#fce486"];
const GROOVE_COLOR = "#6c9412";
const UNDERSIDE_COLOR = "#4c6a0c";
const BLADE_COUNT = 3;
const BLADE_RADIUS = 23;
const BLADE_THICKNESS = 9;
/** Length along the axis in which one blade makes a full turn. */
const TURN_LENGTH = 92;
const AXIAL_STEP = 1.25;
const RADIAL_RATIOS = [0.2, 0.36, 0.52, 0.66, 0.78, 0.9, 1];

/** Samples the blades, which twist around the x axis, in ascending order of `z`. */
function sampleBlades(length: number, phase: number): BladeSample[] {
  const samples: BladeSample[] = [];
  for (let x = -length / 2; x <= length / 2; x += AXIAL_STEP) {
    const taper = 1 - 0.18 * ((2 * x) / length) ** 10;
    for (let bladeIndex = 0; bladeIndex < BLADE_COUNT; bladeIndex++) {
      const radians = phase + TAU * (x / TURN_LENGTH + bladeIndex / BLADE_COUNT);
      for (const radialRatio of RADIAL_RATIOS) {
        const radius = radialRatio * BLADE_RADIUS * taper;
        samples.push({
          x,
          y: Math.cos(radians) * radius,
          z: Math.sin(radians) * radius,
          radialRatio,
        });
      }
    }
  }
  return samples.sort((first, second) => first.z - second.z);
}

function drawBladeSample({ x, y, z, radialRatio }: BladeSample, ridgeColor: string): string {
  const color = mixColors(GROOVE_COLOR, ridgeColor, radialRatio ** 1.25);
  const shadeRatio = Math.max(0, 0.16 - (z / BLADE_RADIUS) * 0.6);
  return drawCircle(
    { x, y, radius: BLADE_THICKNESS / 2 },
    mixColors(color, UNDERSIDE_COLOR, shadeRatio),
  );
}

function drawBasilFleck(random: Random, placement: Placement): string {
  const scale = roundToTenth(random.range(0.25, 0.8));
  return placePart(
    { ...placement, scale },
    drawPath("M-4-2L1-3L5 0L2 3L-3 2Z", random.pick(["#37700f", "#4f8a16"]), { opacity: 0.85 }),
  );
}

export function drawPestoFusillo(random: Random, placement: FusilloPlacement): string {
  const ridgeColor = mixColors(random.pick(RIDGE_COLORS), "#6c8a18", placement.depth * 0.8);
  const samples = sampleBlades(random.range(108, 124), random.range(0, TAU));
  const blades = samples.map((sample) => drawBladeSample(sample, ridgeColor)).join("");
  const flecks = scatterParts(random, drawBasilFleck, {
    region: createRectRegion({ left: -52, top: -16, right: 52, bottom: 16 }),
    count: 20,
  });
  return (
    applyMaterial(FUSILLI_MATERIAL, placePart(placement, blades)) + placePart(placement, flecks)
  );
}
