import {
  applyBlur,
  applyMaterial,
  CENTER,
  createCenteredRegion,
  defineMaterial,
  drawCircle,
  repeatMarkup,
  scatterParts,
  stackLayers,
  transformAround,
  type Composition,
  type Random,
} from "../core";
import { drawBaconPiece } from "../foods/bacon";
import { scatterCheeseCrumbs } from "../foods/hard-cheese";
import { drawMoundShading } from "../foods/mound";
import { scatterBlackPepper } from "../foods/seasoning";
import {
  drawSpaghettiBundle,
  drawSpaghettiNest,
  STRAND_MATERIAL_OPTIONS,
  type StrandStyle,
} from "../foods/spaghetti";
import { drawPlate } from "../vessels/plate";

const CARBONARA_STRAND_STYLE: StrandStyle = {
  lightColor: "#ffe89c",
  darkColor: "#ffd25c",
  edgeColor: "#eeb440",
  gapColor: "#e0a838",
  highlightColor: "#fff6cc",
  material: defineMaterial({
    ...STRAND_MATERIAL_OPTIONS,
    shadowColor: "#7c4804",
    elevation: 10,
    bump: 0.12,
    bumpFrequency: 0.035,
    shade: { red: ".7 .79 .86 .9 .94", green: ".46 .6 .76 .88 .95", blue: ".12 .32 .56 .82 .96" },
    stains: [{ color: "#ffe490", frequency: 0.014, threshold: 0.52, gain: 6, opacity: 0.7 }],
  }),
};

function drawTwirl(random: Random): string {
  return repeatMarkup(3, (index) => {
    const startRadius = 140 - index * 36;
    const bundle = {
      x: CENTER.x - index * 5,
      y: CENTER.y - index * 4,
      startRadius,
      endRadius: startRadius - 22,
      startAngle: index * 130,
      sweepAngle: 400,
      strandCount: 4,
    };
    return applyMaterial(
      CARBONARA_STRAND_STYLE.material,
      drawSpaghettiBundle(random, bundle, CARBONARA_STRAND_STYLE),
    );
  });
}

function drawDinner(random: Random): string {
  const contents = stackLayers(
    applyBlur(4, drawCircle({ ...CENTER, radius: 262 }, "#e0a83c")),
    applyBlur(0.8, drawSpaghettiNest(random, CENTER, CARBONARA_STRAND_STYLE) + drawTwirl(random)),
    drawMoundShading({ ...CENTER, radius: 296 }, 0.35),
    scatterParts(
      random,
      (_, placement) => drawBaconPiece(random, { ...placement, scale: random.range(0.8, 1.2) }),
      { region: createCenteredRegion(240, 0.6), count: 19, minDistance: 76 },
    ),
    scatterCheeseCrumbs(random, { region: createCenteredRegion(90, 0.9), count: 200 }),
    scatterBlackPepper(random, { region: createCenteredRegion(280, 0.8), count: 220 }),
  );
  return drawPlate(random, transformAround({ ...CENTER, scale: 1.06 }, contents), {
    glazeColor: "#28467a",
    rimColor: "#7d9cc8",
  });
}

export default { seed: 12, draw: drawDinner } satisfies Composition;
