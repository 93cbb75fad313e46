import { Button } from "@ridgeboard/ui/components/button";
import { Field } from "@ridgeboard/ui/components/field";
import { Text } from "@ridgeboard/ui/components/text";
import { type ReactElement, type Ref, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Path, Svg } from "react-native-svg";

import {
  buildSignaturePath,
  convertToSignaturePoint,
  extendLastStroke,
  hasSignature,
  type Point,
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
  type Stroke,
} from "../signature-strokes";

/** Not a theme colour: a signature is dark on white in both themes. */
const INK_COLOR = "#1e1e1e";
const INK_WIDTH = 5;

interface SignaturePadProps {
  /** The view that is exported. It contains only the ink. */
  readonly canvasRef: Ref<View>;
  readonly hint: string;
  readonly error?: string;
  /** Receives the drawing as an SVG path, or "" while the pad has nothing but taps. */
  readonly onChange: (path: string) => void;
}

export function SignaturePad({
  canvasRef,
  hint,
  error,
  onChange,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const [padWidth, setPadWidth] = useState(SIGNATURE_WIDTH);
  const path = buildSignaturePath(strokes);

  const value = hasSignature(strokes) ? path : "";
  const reportValue = useEffectEvent(onChange);
  useEffect(() => {
    reportValue(value);
  }, [value]);

  function startStroke(touch: Point): void {
    setStrokes((current) => [...current, [convertToSignaturePoint(touch, padWidth)]]);
  }

  function continueStroke(touch: Point): void {
    setStrokes((current) => extendLastStroke(current, convertToSignaturePoint(touch, padWidth)));
  }

  // Without a minimum distance the pan activates before the scroll view can, and so blocks it.
  const drawGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(startStroke)
    .onUpdate(continueStroke)
    .withTestId("signature-gesture");

  return (
    <View className="w-full max-w-md">
      <View className="flex-row items-center justify-between">
        <Text variant="label">{t("equipment.signature.label")}</Text>
        <Button
          variant="ghost"
          size="compact"
          label={t("common.actions.clear")}
          isDisabled={strokes.length === 0}
          onPress={() => setStrokes([])}
        />
      </View>
      <Field label={t("equipment.signature.label")} isLabelHidden hint={hint} error={error}>
        <View
          className={`overflow-hidden rounded-lg border ${error ? "border-danger-text" : "border-control"}`}
        >
          <GestureDetector gesture={drawGesture}>
            <View
              accessible
              role="img"
              aria-label={t("equipment.signature.pad")}
              collapsable={false}
              onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
            >
              <View ref={canvasRef} collapsable={false} className="aspect-[2/1] w-full bg-white">
                <Svg
                  width="100%"
                  height="100%"
                  viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}
                >
                  <Path
                    d={path}
                    fill="none"
                    stroke={INK_COLOR}
                    strokeWidth={INK_WIDTH}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                  />
                </Svg>
              </View>
              <View className="pointer-events-none absolute bottom-10 end-6 start-6 h-px bg-control opacity-50" />
            </View>
          </GestureDetector>
        </View>
      </Field>
    </View>
  );
}
