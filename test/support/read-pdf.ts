import decodeQrCode from "jsqr";
import { getDocument, OPS } from "pdfjs-dist/legacy/build/pdf.mjs";

/** About 300 dots per inch. */
const RENDER_SCALE = 4;

export async function readPdfText(content) {
  const pages = await readPdfPages(content);
  return pages.map((page) => page.text).join("\n");
}

/** Each page's size, text, text `items` with their positions, and images' pixel sizes. */
export function readPdfPages(content) {
  return withDocument(content, (document) =>
    Promise.all(
      Array.from({ length: document.numPages }, (_, index) =>
        document.getPage(index + 1).then(readPage),
      ),
    ),
  );
}

/** Renders `box`, in points from the page's top left, and returns its QR code's text or null. */
export function scanQrCode(content, box, pageNumber = 1) {
  return withDocument(content, async (document) => {
    const page = await document.getPage(pageNumber);
    const width = Math.round(box.width * RENDER_SCALE);
    const height = Math.round(box.height * RENDER_SCALE);
    const { canvas, context } = document.canvasFactory.create(width, height);
    const viewport = page.getViewport({
      scale: RENDER_SCALE,
      offsetX: -box.left * RENDER_SCALE,
      offsetY: -box.top * RENDER_SCALE,
    });
    await page.render({ canvas, viewport }).promise;
    return (
      decodeQrCode(context.getImageData(0, 0, width, height).data, width, height)?.data ?? null
    );
  });
}

async function withDocument(content, readDocument) {
  const document = await getDocument({ data: new Uint8Array(content) }).promise;
  try {
    return await readDocument(document);
  } finally {
    await document.destroy();
  }
}

async function readPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const { fnArray, argsArray } = await page.getOperatorList();
  const textContent = await page.getTextContent();
  const items = textContent.items
    .map(({ str, transform }) => ({ text: str.trim(), x: transform[4], y: transform[5] }))
    .filter(({ text }) => text !== "");
  const images = argsArray
    .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
    .map(([, imageWidth, imageHeight]) => ({ width: imageWidth, height: imageHeight }));
  return { width, height, items, images, text: items.map(({ text }) => text).join(" ") };
}
