import {
  applyBlur,
  CENTER,
  createCenteredRegion,
  drawParts,
  stackLayers,
  type Composition,
  type Random,
} from "../core";
import { scatterBakedBeans } from "../foods/pulses";
import { drawSausageChunk } from "../foods/sausages";
import { scatterBlackPepper } from "../foods/seasoning";
import { drawSimmeredSauce, SAUCE_STYLES } from "../foods/simmered-sauces";
import { drawCherryTomato } from "../foods/tomatoes";
import { drawCasserole } from "../vessels/casserole";
import { VESSEL_COLORS } from "../vessels/surfaces";

function drawDinner(random: Random): string {
  const beans = stackLayers(
    drawSimmeredSauce(random, { ...CENTER, radius: 338 }, SAUCE_STYLES.bakedBean),
    scatterBakedBeans(random, { region: createCenteredRegion(320), count: 220, minDistance: 33 }),
    scatterBakedBeans(random, { region: createCenteredRegion(308), count: 120, minDistance: 42 }),
  );
  const sausages = drawParts(random, drawSausageChunk, [
    { x: 440, y: 190, angle: 10 },
    { x: 304, y: 246, angle: 130 },
    { x: 530, y: 290, angle: -140 },
    { x: 664, y: 306, angle: 60 },
    { x: 386, y: 330, angle: 40 },
    { x: 196, y: 452, angle: 100 },
    { x: 316, y: 438, angle: -30 },
    { x: 456, y: 462, angle: 150 },
    { x: 668, y: 444, angle: -20 },
    { x: 570, y: 534, angle: 70 },
    { x: 276, y: 578, angle: 20 },
    { x: 424, y: 590, angle: -60 },
    { x: 590, y: 660, angle: 160 },
    { x: 456, y: 708, angle: 0 },
  ]);
  const tomatoes = drawParts(random, drawCherryTomato, [
    { x: 566, y: 200, scale: 1.15 },
    { x: 208, y: 340, scale: 1.2 },
    { x: 684, y: 552, scale: 1.2 },
    { x: 332, y: 672, scale: 1.1 },
    { x: 540, y: 400, scale: 1.05 },
  ]);
  const seasoning = scatterBlackPepper(random, { region: createCenteredRegion(310), count: 70 });
  return drawCasserole(stackLayers(applyBlur(0.65, beans), sausages, tomatoes, seasoning), {
    enamelColor: VESSEL_COLORS.teal,
  });
}

export default { seed: 21, draw: drawDinner } satisfies Composition;
