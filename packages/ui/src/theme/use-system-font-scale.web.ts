import { useSyncExternalStore } from "react";

const DEFAULT_ROOT_FONT_SIZE = 16;

/** React Native Web always reports a font scale of 1, so this reads the browser's font size. */
export function useSystemFontScale(): number {
  return useSyncExternalStore(subscribeToRootFontSize, getRootFontScale);
}

function getRootFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/** No event reports a new font size, but it resizes an element that is 1rem wide. */
function subscribeToRootFontSize(listener: () => void): () => void {
  const probe = document.body.appendChild(document.createElement("div"));
  Object.assign(probe.style, { position: "absolute", width: "1rem" });
  const observer = new ResizeObserver(listener);
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}
