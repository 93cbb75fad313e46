import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { clampTranslation, type Point, scaleAroundPoint, type Size } from "../zoom-transform";

const DOUBLE_TAP_SCALE = 3;
const BUTTON_ZOOM_FACTOR = 2;
const ZOOM_DURATION_MS = 200;
const UNZOOMED = { scale: 1, x: 0, y: 0 };

interface ZoomableViewProps {
  /** The size of the image that `children` fits into this view. */
  readonly imageSize: Size;
  readonly children: ReactNode;
}

/** Zooms by pinch, double tap or buttons, and pans by dragging. */
export function ZoomableView({ imageSize, children }: ZoomableViewProps): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const center = { x: viewport.width / 2, y: viewport.height / 2 };
  const transform = useSharedValue({ ...UNZOOMED });

  const animateZoom = (factor: number, focus: Point): void => {
    "worklet";
    const scaled = scaleAroundPoint(transform.get(), factor, focus, viewport);
    const target = { ...clampTranslation(scaled, imageSize, viewport) };
    transform.set(withTiming(target, { duration: ZOOM_DURATION_MS }));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    "worklet";
    const scaled = scaleAroundPoint(
      transform.get(),
      scaleChange,
      { x: focalX, y: focalY },
      viewport,
    );
    transform.set(clampTranslation(scaled, imageSize, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      const { scale, x, y } = transform.get();
      transform.set(
        clampTranslation({ scale, x: x + changeX, y: y + changeY }, imageSize, viewport),
      );
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      "worklet";
      animateZoom(transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, { x, y });
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewport({ width: layout.width, height: layout.height });
    transform.set({ ...UNZOOMED });
  }

  return (
    <View className="flex-1 overflow-hidden">
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
        <View className="flex-1" collapsable={false} onLayout={handleLayout}>
          <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-4 end-4 flex-row rounded-xl border border-border bg-card">
        <IconButton
          icon="zoom-out"
          label={t("documents.viewer.zoomOut")}
          onPress={() => animateZoom(1 / BUTTON_ZOOM_FACTOR, center)}
        />
        <IconButton
          icon="zoom-in"
          label={t("documents.viewer.zoomIn")}
          onPress={() => animateZoom(BUTTON_ZOOM_FACTOR, center)}
        />
      </View>
    </View>
  );
}
