import { createFieldError } from "@ridgeboard/domain/errors/api-error";
import { type RefObject, useRef } from "react";
import { PixelRatio, Platform, View } from "react-native";

import { NetworkError } from "../../api/network-error";
import { captureView } from "./capture-view";
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from "./signature-strokes";

interface SignedInput {
  readonly body: { readonly signature: string };
}

interface SignatureExport {
  readonly canvasRef: RefObject<View | null>;
  /** A form's `prepareInput`: replaces the SVG path in `body.signature` with a PNG of the pad. */
  readonly exportSignature: <Input extends SignedInput>(input: Input) => Promise<Input>;
}

export function useSignatureExport(): SignatureExport {
  const canvasRef = useRef<View>(null);
  // A retry must send the same bytes to reuse its Idempotency-Key, even after a rotation.
  const lastExportRef = useRef({ path: "", pngBase64: "" });

  async function exportSignature<Input extends SignedInput>(input: Input): Promise<Input> {
    const path = input.body.signature;
    if (lastExportRef.current.path !== path) {
      lastExportRef.current = { path, pngBase64: await capturePng(canvasRef) };
    }
    return { ...input, body: { ...input.body, signature: lastExportRef.current.pngBase64 } };
  }

  return { canvasRef, exportSignature };
}

async function capturePng(canvasRef: RefObject<View | null>): Promise<string> {
  // view-shot reads the size as points on iOS, and as pixels elsewhere.
  const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
  try {
    return await captureView(canvasRef, {
      format: "png",
      result: "base64",
      width: SIGNATURE_WIDTH / scale,
      height: SIGNATURE_HEIGHT / scale,
    });
  } catch (error) {
    if (error instanceof NetworkError) throw error;
    throw createFieldError("signature", "signature_not_png");
  }
}
