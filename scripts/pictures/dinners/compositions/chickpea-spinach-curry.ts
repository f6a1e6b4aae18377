import {
  applyBlur,
  CENTER,
  createCenteredRegion,
  createDiscRegion,
  drawParts,
  scatterParts,
  stackLayers,
  type Composition,
  type Random,
} from "../core";
import { drawFlatbreadWedge } from "../foods/flatbread-wedge";
import { scatterChickpeas } from "../foods/pulses";
import { scatterSpicePowder } from "../foods/seasoning";
import { drawSimmeredSauce, SAUCE_STYLES } from "../foods/simmered-sauces";
import { drawWiltedSpinach } from "../foods/spinach";
import { scatterTomatoPulp } from "../foods/tomatoes";
import { drawYoghurtDollop } from "../foods/yoghurt";
import { drawCasserole } from "../vessels/casserole";

const YOGHURT_CENTER = { x: 470, y: 420 };

function drawDinner(random: Random): string {
  const curry = stackLayers(
    drawSimmeredSauce(random, { ...CENTER, radius: 338 }, SAUCE_STYLES.tomatoCurry),
    scatterTomatoPulp(random, { region: createCenteredRegion(310), count: 50, minDistance: 50 }),
    scatterChickpeas(random, { region: createCenteredRegion(314), count: 120, minDistance: 42 }),
    scatterParts(random, drawWiltedSpinach, {
      region: createCenteredRegion(280),
      count: 21,
      minDistance: 98,
    }),
    scatterChickpeas(random, { region: createCenteredRegion(296), count: 54, minDistance: 50 }),
  );
  const yoghurt = stackLayers(
    drawYoghurtDollop(random, { ...YOGHURT_CENTER, scale: 1.5 }),
    scatterSpicePowder(random, {
      region: createDiscRegion({ ...YOGHURT_CENTER, radius: 64 }, 0.8),
      count: 90,
    }),
  );
  const flatbreads = drawParts(random, drawFlatbreadWedge, [
    { x: 690, y: 600, angle: 104 },
    { x: 616, y: 678, angle: 146 },
  ]);
  return drawCasserole(stackLayers(applyBlur(0.65, curry), yoghurt, flatbreads), {
    enamelColor: "#f0b81e",
  });
}

export default { seed: 17, draw: drawDinner } satisfies Composition;
