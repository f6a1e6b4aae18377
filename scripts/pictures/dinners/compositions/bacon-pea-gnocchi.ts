import {
  applyBlur,
  drawCircle,
  scatterParts,
  stackLayers,
  type Composition,
  type Point,
  type Random,
} from "../core";
import { drawBaconPiece } from "../foods/bacon";
import { drawGnocco } from "../foods/gnocchi";
import { scatterCheeseCrumbs } from "../foods/hard-cheese";
import { drawMoundShading } from "../foods/mound";
import { drawPea } from "../foods/peas";
import { drawPartRing } from "../foods/ring";
import { scatterBlackPepper } from "../foods/seasoning";
import { createPanRegion, drawFryingPan, PAN_CENTER } from "../vessels/frying-pan";

function drawDinner(random: Random): string {
  const occupiedPoints: Point[] = [];
  return drawFryingPan(
    stackLayers(
      applyBlur(10, drawCircle({ ...PAN_CENTER, radius: 305 }, "#5a300a")),
      scatterParts(random, drawPea, { region: createPanRegion(312), count: 80, minDistance: 34 }),
      drawPartRing(random, drawGnocco, { ...PAN_CENTER, radius: 284, count: 19, angleJitter: 60 }),
      drawPartRing(random, drawGnocco, { ...PAN_CENTER, radius: 195, count: 13, angleJitter: 90 }),
      scatterParts(random, drawGnocco, { region: createPanRegion(125), count: 9, minDistance: 72 }),
      drawMoundShading({ ...PAN_CENTER, radius: 330 }, 0.4),
      drawPartRing(random, drawBaconPiece, {
        ...PAN_CENTER,
        radius: 256,
        count: 9,
        angleJitter: 90,
      }),
      scatterParts(random, drawPea, {
        region: createPanRegion(270, 0.3),
        count: 20,
        minDistance: 28,
      }),
      scatterParts(random, (_, placement) => drawGnocco(random, { ...placement, scale: 1.1 }), {
        region: createPanRegion(215),
        count: 11,
        minDistance: 112,
        occupiedPoints,
      }),
      scatterParts(random, drawBaconPiece, {
        region: createPanRegion(190),
        count: 7,
        minDistance: 68,
        occupiedPoints,
      }),
      scatterParts(random, drawPea, {
        region: createPanRegion(230),
        count: 18,
        minDistance: 44,
        occupiedPoints,
      }),
      scatterCheeseCrumbs(random, { region: createPanRegion(170, 0.8), count: 90 }),
      scatterBlackPepper(random, { region: createPanRegion(290), count: 150 }),
    ),
  );
}

export default { seed: 4, draw: drawDinner } satisfies Composition;
