import { Canvas } from "@react-pdf/renderer";
import qrcode from "qrcode";
import type { ReactElement } from "react";

interface QrCodeProps {
  readonly payload: string;
  /** The side in points, without a quiet zone. */
  readonly size: number;
}

/** Drawn as one vector shape, so it is sharp at any printer resolution. */
export function QrCode({ payload, size }: QrCodeProps): ReactElement {
  const { modules } = qrcode.create(payload, { errorCorrectionLevel: "M" });
  return (
    <Canvas
      style={{ width: size, height: size }}
      paint={(painter) => {
        painter.scale(size / modules.size);
        for (let row = 0; row < modules.size; row += 1) {
          const bits = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join("");
          for (const darkRun of bits.matchAll(/1+/g)) {
            painter.rect(darkRun.index, row, darkRun[0].length, 1);
          }
        }
        painter.fill("black");
        return null;
      }}
    />
  );
}
