export interface Picture {
  /** Output path relative to `assets/`. The extension, `.webp` or `.png`, selects the encoder. */
  path: string;
  /** Width and height of the output in pixels. */
  size: number;
  /** Returns a square SVG document. Repeated calls return identical markup. */
  buildSvg: () => string;
}
