import { fileURLToPath } from "node:url";

import { LOGO_SHAPE } from "@ridgeboard/ui/logo-shape";
import sharp from "sharp";

interface IconVariant {
  readonly pixelSize: number;
  /** The mark's width as a fraction of the image's width. */
  readonly scale: number;
  readonly outlineColor: string;
  readonly slopeColor: string;
  /** Transparent when omitted. */
  readonly backgroundColor?: string;
}

const OUTPUT_DIRECTORY = new URL("../apps/mobile/assets/", import.meta.url);

const LIGHT_COLORS = { outlineColor: "#1e1e1e", slopeColor: "#3c6ec8" };
const DARK_COLORS = { ...LIGHT_COLORS, outlineColor: "#ffffff" };
const MASK_COLORS = { outlineColor: "#ffffff", slopeColor: "#ffffff" };

const IOS_LAYOUT = { pixelSize: 1024, scale: 0.76 };
// Android launchers crop an adaptive icon to a circle of 66/108 of its width.
const ADAPTIVE_LAYOUT = { pixelSize: 1024, scale: 0.52 };

const ICON_VARIANTS: Readonly<Record<string, IconVariant>> = {
  icon: { ...IOS_LAYOUT, ...LIGHT_COLORS, backgroundColor: "#ffffff" },
  "icon-dark": { ...IOS_LAYOUT, ...DARK_COLORS },
  "icon-tinted": {
    ...IOS_LAYOUT,
    ...MASK_COLORS,
    slopeColor: "#808080",
    backgroundColor: "#000000",
  },
  "adaptive-icon": { ...ADAPTIVE_LAYOUT, ...LIGHT_COLORS },
  "monochrome-icon": { ...ADAPTIVE_LAYOUT, ...MASK_COLORS },
  "notification-icon": { pixelSize: 96, scale: 1, ...MASK_COLORS },
  splash: { pixelSize: 1024, scale: 1, ...LIGHT_COLORS },
  "splash-dark": { pixelSize: 1024, scale: 1, ...DARK_COLORS },
  favicon: { pixelSize: 96, scale: 0.96, ...LIGHT_COLORS, backgroundColor: "#ffffff" },
};

for (const [name, variant] of Object.entries(ICON_VARIANTS)) {
  // Flattening also removes the alpha channel, which the App Store refuses in an icon.
  await sharp(Buffer.from(buildSvg(variant)))
    .flatten(variant.backgroundColor !== undefined && { background: variant.backgroundColor })
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY)));
}

function buildSvg({ pixelSize, scale, outlineColor, slopeColor }: IconVariant): string {
  const viewSize = LOGO_SHAPE.size / scale;
  const origin = (LOGO_SHAPE.size - viewSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
    <path d="${LOGO_SHAPE.slopePath}" fill="${slopeColor}"/>
    <path d="${LOGO_SHAPE.outlinePath}" fill="none" stroke="${outlineColor}"
      stroke-width="${LOGO_SHAPE.strokeWidth}" stroke-linejoin="round" stroke-linecap="round"/>
  </svg>`;
}
