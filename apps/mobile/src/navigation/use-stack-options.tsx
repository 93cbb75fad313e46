import { useFontNames, useFontScale, useThemeColors } from "@ridgeboard/ui/theme";
import type { NativeStackNavigationOptions } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { BackButton } from "./back-button";
import { useHasSidebar } from "./use-has-sidebar";

interface StackEntry {
  readonly route: { readonly key: string; readonly name: string };
  readonly navigation: {
    readonly getState: () => { readonly routes: readonly { readonly key: string }[] };
  };
}

/** The web header reserves the width of one action, so a long title would run under a second. */
const WEB_HEADER_LAYOUT = {
  headerTitleContainerStyle: { flexShrink: 1 },
  headerRightContainerStyle: { flexBasis: "auto" },
} as const;

/** The `screenOptions` of a stack. A start screen has no back button of its own. */
export function useStackOptions(
  isStartScreen: (routeName: string) => boolean,
): (entry: StackEntry) => NativeStackNavigationOptions {
  const colors = useThemeColors();
  const fonts = useFontNames();
  const fontScale = useFontScale();
  // A browser does not scale a size in points, and only a desktop header has room for a larger title.
  const titleScale = useHasSidebar() ? fontScale : 1;

  return ({ route, navigation }) => {
    const hasPreviousScreen = navigation.getState().routes[0]?.key !== route.key;
    // The web header's built-in back button is neither translated nor mirrored.
    const hasNativeBackButton = hasPreviousScreen && Platform.OS !== "web";
    const renderBackButton = (): ReactNode =>
      isStartScreen(route.name) ? null : <BackButton hasPreviousScreen={hasPreviousScreen} />;
    return {
      ...(Platform.OS === "web" && WEB_HEADER_LAYOUT),
      title: "",
      // From iOS 26 a swipe anywhere goes back, which competes with signing and panning a photo.
      fullScreenGestureEnabled: false,
      headerBackButtonDisplayMode: "minimal",
      headerLeft: hasNativeBackButton ? undefined : renderBackButton,
      headerShadowVisible: false,
      headerTintColor: colors.accentText,
      headerTitleStyle: {
        fontFamily: fonts.title,
        fontSize: 18 * titleScale,
        fontWeight: "normal",
        color: colors.foreground,
      },
    };
  };
}
