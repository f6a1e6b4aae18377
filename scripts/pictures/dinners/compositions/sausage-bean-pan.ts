import {
  applyBlur,
  CENTER,
  createDiscRegion,
  drawParts,
  stackLayers,
  type Composition,
  type Random,
  type Region,
} from "../core";
import { scatterBakedBeans } from "../foods/pulses";
import { drawSausage } from "../foods/sausages";
import { scatterBlackPepper } from "../foods/seasoning";
import { drawSimmeredSauce, SAUCE_STYLES } from "../foods/simmered-sauces";
import { drawCherryTomato } from "../foods/tomatoes";
import { drawCasserole } from "../vessels/casserole";
import { VESSEL_COLORS } from "../vessels/surfaces";

function getRegion(radius: number): Region {
  return createDiscRegion({ ...CENTER, radius });
}

function drawDinner(random: Random): string {
  const beans = stackLayers(
    drawSimmeredSauce(random, { ...CENTER, radius: 338 }, SAUCE_STYLES.bakedBean),
    scatterBakedBeans(random, { region: getRegion(320), count: 220, minDistance: 33 }),
    scatterBakedBeans(random, { region: getRegion(308), count: 120, minDistance: 42 }),
  );
  const sausages = drawParts(random, drawSausage, [
    { x: 372, y: 238, angle: -20 },
    { x: 640, y: 362, angle: 64 },
    { x: 420, y: 376, angle: -32 },
    { x: 238, y: 520, angle: -108 },
    { x: 478, y: 512, angle: 158 },
    { x: 516, y: 656, angle: 164 },
  ]);
  const tomatoes = drawParts(random, drawCherryTomato, [
    { x: 566, y: 200, scale: 1.15 },
    { x: 208, y: 340, scale: 1.2 },
    { x: 684, y: 552, scale: 1.2 },
    { x: 332, y: 672, scale: 1.1 },
    { x: 540, y: 400, scale: 1.05 },
  ]);
  const seasoning = scatterBlackPepper(random, { region: getRegion(310), count: 70 });
  return drawCasserole(stackLayers(applyBlur(0.65, beans), sausages, tomatoes, seasoning), {
    enamelColor: VESSEL_COLORS.teal,
  });
}

export default { seed: 21, draw: drawDinner } satisfies Composition;
