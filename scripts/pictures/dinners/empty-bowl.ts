import {
  applyBlur,
  drawCircle,
  drawParts,
  stackLayers,
  type Composition,
  type Random,
} from "./core";
import { drawBasilLeaf } from "./foods/herbs";
import { drawCherryTomato } from "./foods/tomatoes";
import { drawBowl } from "./vessels/bowl";

function drawEmptyBowl(random: Random): string {
  const bowlBase = stackLayers(
    applyBlur(8, drawCircle({ x: 444, y: 435, radius: 268 }, "#b9a88e", { opacity: 0.4 })),
    applyBlur(4, drawCircle({ x: 452, y: 445, radius: 264 }, "#f6f0e4")),
  );
  const tomato = drawCherryTomato(random, { x: 520, y: 500, scale: 1.64 });
  const basil = drawParts(random, drawBasilLeaf, [
    { x: 462, y: 452, angle: -150, scale: 1.4 },
    { x: 466, y: 446, angle: -72 },
  ]);
  return drawBowl(random, stackLayers(bowlBase, tomato, basil), { foodShadowOpacity: 0 });
}

export default { seed: 2, draw: drawEmptyBowl } satisfies Composition;
