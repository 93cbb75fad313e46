import type { PhotoTag } from "@ridgeboard/domain/documents/document-schemas";
import sharp from "sharp";

import { getItemAt } from "./sample-context";

const ROOF_OUTLINE = "120,600 320,240 880,240 1080,600";
const ROW_COUNT = 12;
const COLUMN_COUNT = 18;
const WALL_COLORS = ["#E8DCC6", "#B9CBD6", "#C98F6F"];
const OLD_SHINGLE_COLORS = ["#8A7866", "#7B6B5B", "#96866F", "#6F6A55", "#857361"];
const NEW_SHINGLE_COLORS = ["#3F4750", "#48515B", "#39414A"];

/** Draws a house with a worn, half-laid or finished roof, as a JPEG. `variant` changes its colors. */
export function drawRoofPhoto(stage: PhotoTag, variant: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#6FA8DC"/><stop offset="1" stop-color="#E3F0FA"/></linearGradient>
    <clipPath id="roof"><polygon points="${ROOF_OUTLINE}"/></clipPath>
    <rect width="1200" height="900" fill="url(#sky)"/>
    <circle cx="${variant % 2 ? 90 : 1110}" cy="560" r="210" fill="#5C8A4E"/>
    <rect y="820" width="1200" height="80" fill="#79A35C"/>
    <rect x="180" y="600" width="840" height="240" fill="${getItemAt(WALL_COLORS, variant)}"/>
    <path d="M270 660h170v110H270zM760 660h170v110H760zM550 660h100v176H550z" fill="#44586B" stroke="#FFF" stroke-width="10"/>
    <polygon points="${ROOF_OUTLINE}" fill="${stage === "during" ? "#D9B784" : "#2E2924"}"/>
    <g clip-path="url(#roof)">${drawShingles(stage, variant)}</g>
    <rect x="${variant % 2 ? 720 : 410}" y="150" width="80" height="170" fill="#9C4A35"/>
    <rect x="105" y="594" width="990" height="18" rx="6" fill="#FAFAFA"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function drawShingles(stage: PhotoTag, variant: number): string {
  const colors = stage === "before" ? OLD_SHINGLE_COLORS : NEW_SHINGLE_COLORS;
  const firstRow = stage === "during" ? 4 + (variant % 3) * 2 : 0;
  const shingles: string[] = [];
  for (let row = firstRow; row < ROW_COUNT; row++) {
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const noise = row * row * 7 + column * column * 3 + row * column + variant;
      const isMissing = stage === "before" && noise % 13 === 0;
      if (isMissing) continue;
      const position = `x="${60 + column * 60 + (row % 2) * 30}" y="${240 + row * 30}"`;
      shingles.push(
        `<rect ${position} width="60" height="30" fill="${getItemAt(colors, noise)}" stroke="#2B2F33"/>`,
      );
    }
  }
  return shingles.join("");
}
