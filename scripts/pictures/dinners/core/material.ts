import { parseColor } from "./color";
import { registerDefinition } from "./definitions";
import { drawGroup } from "./shapes";

/** Patches of colour wherever fractal noise exceeds `threshold`: browning, char or seasoning. */
export interface Stain {
  color: string;
  /** Higher values give smaller patches. An "x y" pair stretches them into a grain. */
  frequency: number | string;
  /** 0.5 covers about half of the surface; 0.7 leaves sparse spots. */
  threshold: number;
  /** Edge sharpness, from about 4 (soft) to 16 (crisp). */
  gain: number;
  opacity: number;
}

/** Per-channel transfer tables from full shade to full light, which tint the shaded side. */
export interface Shade {
  red: string;
  green: string;
  blue: string;
}

export interface MaterialOptions {
  /** Displacement of the outline in canvas units. */
  warp: number;
  warpFrequency: number;
  stains: readonly Stain[];
  /** Width of the rounded edge in canvas units. */
  bevel: number;
  /** Scale of the height map. */
  height: number;
  /** Share of the height map (0 to 1) that comes from noise. */
  bump: number;
  bumpFrequency: number;
  /** Share of the height map (0 to 1) that comes from luminance: lighter areas are raised. */
  relief: number;
  /** Peak opacity of the highlights. */
  gloss: number;
  /** Specular exponent: higher values give smaller highlights. */
  shininess: number;
  specularGain: number;
  /** Offset and softness of the drop shadows. 0 disables them. */
  elevation: number;
  shadowColor: string;
  shadowOpacity: number;
  /** Padding of the filter region in percent of the bounding box. Raise it if shadows clip. */
  margin: number;
  shade: Shade;
}

export interface Material {
  filter: string;
}

const WARM_SHADE: Shade = {
  red: ".42 .6 .78 .9 .97",
  green: ".16 .36 .62 .86 .98",
  blue: ".08 .24 .52 .82 .98",
};
export const GREEN_SHADE: Shade = {
  red: ".2 .38 .62 .86 1",
  green: ".32 .5 .7 .88 .98",
  blue: ".14 .3 .56 .82 .95",
};
export const PALE_SHADE: Shade = {
  red: ".8 .85 .88 .9 .92",
  green: ".66 .74 .82 .89 .92",
  blue: ".4 .56 .72 .86 .92",
};

const DEFAULT_OPTIONS: MaterialOptions = {
  warp: 4,
  warpFrequency: 0.04,
  stains: [],
  bevel: 5,
  height: 10,
  bump: 0.1,
  bumpFrequency: 0.05,
  relief: 0,
  gloss: 0.7,
  shininess: 40,
  specularGain: 1,
  elevation: 6,
  shadowColor: "#3a1002",
  shadowOpacity: 0.55,
  margin: 45,
  shade: WARM_SHADE,
};

const LIGHT_AZIMUTH = 230;

function buildWarp({ warp, warpFrequency }: MaterialOptions): string {
  return `
    <feTurbulence type="fractalNoise" baseFrequency="${warpFrequency}" numOctaves="2" seed="3" result="warp"/>
    <feDisplacementMap in="SourceGraphic" in2="warp" scale="${warp}" xChannelSelector="R" yChannelSelector="G" result="albedo"/>
    <feColorMatrix type="luminanceToAlpha"/>
    <feGaussianBlur stdDeviation="1.6" result="relief"/>`;
}

function buildStain({ color, frequency, threshold, gain, opacity }: Stain, index: number): string {
  const colorRows = parseColor(color).map((channel) => `0 0 0 0 ${(channel / 255).toFixed(3)}`);
  return `
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4" seed="${11 + index * 7}"/>
    <feColorMatrix values="${colorRows.join(" ")} 0 0 0 ${gain} ${-gain * threshold}"/>
    <feComponentTransfer><feFuncA type="linear" slope="${opacity}"/></feComponentTransfer>
    <feComposite in2="albedo" operator="atop" result="albedo"/>`;
}

function buildHeightMap({ bevel, bump, bumpFrequency, relief }: MaterialOptions): string {
  return `
    <feGaussianBlur in="albedo" stdDeviation="${bevel}" result="dome"/>
    <feTurbulence type="fractalNoise" baseFrequency="${bumpFrequency}" numOctaves="3" seed="5" result="bump"/>
    <feComposite in="dome" in2="bump" operator="arithmetic" k2="${1 - bump - relief}" k3="${bump}"/>
    <feComposite in2="relief" operator="arithmetic" k2="1" k3="${relief}" result="height"/>`;
}

function buildDiffuseLight({ height, shade }: MaterialOptions): string {
  return `
    <feDiffuseLighting in="height" surfaceScale="${height}">
      <feDistantLight azimuth="${LIGHT_AZIMUTH}" elevation="56"/>
    </feDiffuseLighting>
    <feGaussianBlur stdDeviation=".7"/>
    <feComponentTransfer>
      <feFuncR type="table" tableValues="${shade.red}"/>
      <feFuncG type="table" tableValues="${shade.green}"/>
      <feFuncB type="table" tableValues="${shade.blue}"/>
    </feComponentTransfer>
    <feComposite in2="albedo" operator="arithmetic" k1="1.12" result="diffuse"/>`;
}

function buildSpecularLight({ height, gloss, shininess, specularGain }: MaterialOptions): string {
  return `
    <feSpecularLighting in="height" surfaceScale="${height}" specularExponent="${shininess}" lighting-color="#fff6e6">
      <feDistantLight azimuth="${LIGHT_AZIMUTH}" elevation="36"/>
    </feSpecularLighting>
    <feGaussianBlur stdDeviation=".7"/>
    <feComponentTransfer><feFuncA type="linear" slope="${specularGain}"/></feComponentTransfer>
    <feComponentTransfer>
      <feFuncR type="linear" slope="0" intercept="1"/>
      <feFuncG type="linear" slope="0" intercept=".95"/>
      <feFuncB type="linear" slope="0" intercept=".84"/>
      <feFuncA type="table" tableValues="0 ${gloss * 0.04} ${gloss * 0.35} ${gloss * 0.85} ${gloss}"/>
    </feComponentTransfer>
    <feComposite in2="diffuse" operator="atop"/>`;
}

function buildShadows({ elevation, shadowColor, shadowOpacity }: MaterialOptions): string {
  if (elevation === 0) {
    return "";
  }
  return `
    <feDropShadow dx="${elevation * 0.15}" dy="${elevation * 0.2}" stdDeviation="${elevation * 0.25}" flood-color="${shadowColor}" flood-opacity="${shadowOpacity}"/>
    <feDropShadow dx="${elevation * 0.6}" dy="${elevation * 0.8}" stdDeviation="${elevation * 0.8}" flood-color="${shadowColor}" flood-opacity="${shadowOpacity * 0.8}"/>`;
}

/** Defines a filter that renders flat shapes as a lit, textured solid. */
export function defineMaterial(overrides: Partial<MaterialOptions>): Material {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const primitives = [
    buildWarp(options),
    ...options.stains.map(buildStain),
    buildHeightMap(options),
    buildDiffuseLight(options),
    buildSpecularLight(options),
    buildShadows(options),
  ];
  const offset = `-${options.margin}%`;
  const size = `${100 + options.margin * 2}%`;
  const attributes = {
    x: offset,
    y: offset,
    width: size,
    height: size,
    "color-interpolation-filters": "sRGB",
  };
  return { filter: registerDefinition("filter", attributes, primitives.join("")) };
}

/** Call it outside `placePart`, so that rotating a part does not rotate the light. */
export function applyMaterial({ filter }: Material, markup: string): string {
  return drawGroup({ filter }, markup);
}
