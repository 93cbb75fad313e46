import sharp from "sharp";

const BASELINE_Y = 190;
const NAME_WIDTH = 440;

/** Draws `name` as a cursive path with one loop or arch per letter, as a base64 PNG. */
export async function drawSignature(name: string): Promise<string> {
  const letterWidth = NAME_WIDTH / name.length;
  const letters = [...name].map((letter) => buildLetterPath(letter, letterWidth));
  const underline = "c40 -10 40 40 -30 42s-240 6 -370 24";
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="600" height="300">
      <path d="M110 ${BASELINE_Y}${letters.join("")}${underline}" transform="rotate(-6 300 150) skewX(-16)"
        fill="none" stroke="#1e1e1e" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
  return (await sharp(Buffer.from(svg)).png().toBuffer()).toString("base64");
}

function buildLetterPath(letter: string, width: number): string {
  const buildLoop = (height: number, overhang: number): string =>
    `c${width + overhang} ${-height} ${-overhang} ${-height} ${width} 0`;
  const variant = letter.charCodeAt(0) % 5;
  if (letter === " ") return `m${width / 2} 0`;
  if (/\p{Lu}/u.test(letter)) return buildLoop(165 + variant * 8, 70 + variant * 12);
  if (/[bdfhkltال]/.test(letter)) return buildLoop(105 + variant * 8, 18);
  if (/[gjpqyوي]/.test(letter)) return buildLoop(-70, 24);
  if (/[aeo]/.test(letter)) return buildLoop(40 + variant * 5, 20);
  return `q${width / 2} 2 ${width / 2} ${-22 - variant * 4}q0 ${24 + variant * 4} ${width / 2} ${22 + variant * 4}`;
}
