/**
 * Usage: npm run pictures -- <path prefix>...
 * Renders every picture whose path under assets/ starts with one of the prefixes.
 */
import { mkdirSync } from "node:fs";
import path from "node:path";
import { chromium, type Page } from "@playwright/test";
import sharp from "sharp";
import { getChromiumLaunchOptions } from "../chromium";
import { DINNER_PICTURES } from "./dinners";
import { IDENTITY_PICTURES } from "./identity";
import { ILLUSTRATION_PICTURES } from "./illustrations";
import { INGREDIENT_PICTURES } from "./ingredients";
import type { Picture } from "./picture";

const ALL_PICTURES = [
  ...DINNER_PICTURES,
  ...INGREDIENT_PICTURES,
  ...ILLUSTRATION_PICTURES,
  ...IDENTITY_PICTURES,
];
const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets");
const SUPERSAMPLING_FACTOR = Number(process.env.SUPERSAMPLING_FACTOR ?? 2);
const WEBP_OPTIONS = { quality: 82, alphaQuality: 90, effort: 5, smartSubsample: true };

/** Uses one canvas `drawImage` call, because a page screenshot repeats every filter per tile. */
async function rasterizeSvg(page: Page, svg: string, size: number): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    async ({ markup, canvasSize }) => {
      const image = new Image();
      image.src = URL.createObjectURL(new Blob([markup], { type: "image/svg+xml" }));
      await image.decode();
      const canvas = document.createElement("canvas");
      canvas.width = canvasSize;
      canvas.height = canvasSize;
      const context = canvas.getContext("2d", { willReadFrequently: true });
      context?.drawImage(image, 0, 0, canvasSize, canvasSize);
      return canvas.toDataURL();
    },
    { markup: svg, canvasSize: size },
  );
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64");
}

async function renderPicture(page: Page, picture: Picture): Promise<void> {
  const outputPath = path.join(OUTPUT_DIRECTORY, picture.path);
  const bitmap = await rasterizeSvg(page, picture.buildSvg(), picture.size * SUPERSAMPLING_FACTOR);
  const image = sharp(bitmap).resize(picture.size);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  const encoder = outputPath.endsWith(".png") ? image.png() : image.webp(WEBP_OPTIONS);
  const { size } = await encoder.toFile(outputPath);
  console.log(`${picture.path}: ${size} bytes`);
}

async function renderPictures(prefixes: string[]): Promise<void> {
  const pictures = ALL_PICTURES.filter((picture) =>
    prefixes.some((prefix) => picture.path.startsWith(prefix)),
  );
  if (pictures.length === 0) {
    throw new Error(`No picture path starts with any of ${JSON.stringify(prefixes)}`);
  }
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const picture of pictures) {
    await renderPicture(page, picture);
  }
  await browser.close();
}

void renderPictures(process.argv.slice(2));
