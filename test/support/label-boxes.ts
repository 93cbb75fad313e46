/** In points. Independent of the server's figures, so that tests check the sheet geometry. */
const SHEETS = {
  a4: { left: 20.4, top: 42.9, pitch: 187.2, width: 180, height: 108 },
  letter: { left: 13.5, top: 36, pitch: 198, width: 189, height: 72 },
};
const COLUMN_COUNT = 3;

/** `position` counts from 1, left to right and top to bottom. */
export function getLabelBox(paperSize, position) {
  const { left, top, pitch, width, height } = SHEETS[paperSize];
  const index = position - 1;
  return {
    left: left + (index % COLUMN_COUNT) * pitch,
    top: top + Math.floor(index / COLUMN_COUNT) * height,
    width,
    height,
  };
}
