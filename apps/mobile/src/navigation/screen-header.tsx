import { Stack, useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { OverlayScope } from "./overlay-scope";

interface ScreenHeaderProps {
  readonly title: string;
  /** Icon buttons at the end of the header. */
  readonly actions?: ReactNode;
  /** Sets only the web page title, for a screen that draws its own heading. */
  readonly isHidden?: boolean;
}

/** Sets the navigation header and the web page title. Each screen renders exactly one. */
export function ScreenHeader({
  title,
  actions,
  isHidden = false,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const pageTitle = t("common.navigation.pageTitle", { title });

  useEffect(() => {
    if (isFocused && Platform.OS === "web") document.title = pageTitle;
  }, [isFocused, pageTitle]);

  return (
    <Stack.Screen
      options={{
        title,
        headerShown: !isHidden,
        headerRight: actions
          ? () => (
              <View className="flex-row items-center web:px-2">
                <OverlayScope>{actions}</OverlayScope>
              </View>
            )
          : undefined,
      }}
    />
  );
}
