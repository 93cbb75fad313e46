import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { TextField } from "@ridgeboard/ui/components/text-field";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { Viewfinder } from "./viewfinder";

interface CodeScannerProps {
  readonly isBusy: boolean;
  readonly onScan: (code: string) => void;
}

/** Reads codes from the camera and from a field, into which a keyboard scanner also types. */
export function CodeScanner({ isBusy, onScan }: CodeScannerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");

  function submitText(code: string): void {
    setText("");
    if (code.trim() !== "") onScan(code);
  }

  return (
    <View className="gap-4">
      <Viewfinder onScan={onScan} />
      <TextField
        label={t("scanning.code")}
        value={text}
        isLtr
        // On a phone the keyboard would cover the camera.
        autoFocus={Platform.OS === "web"}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        // Keeps the focus for the next scan. react-native-web lacks `submitBehavior`.
        blurOnSubmit={false}
        trailing={
          <IconButton
            icon="arrow-right"
            tone="accent"
            label={t("scanning.submitCode")}
            isBusy={isBusy}
            onPress={() => submitText(text)}
          />
        }
        onChangeText={setText}
        // A scanner can send Enter before `text` has caught up with its keystrokes.
        onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
      />
    </View>
  );
}
