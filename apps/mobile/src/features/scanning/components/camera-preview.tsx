import { Banner } from "@ridgeboard/ui/components/banner";
import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { Text } from "@ridgeboard/ui/components/text";
import { type BarcodeSettings, CameraView } from "expo-camera";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { createRepeatFilter } from "../repeat-filter";

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    "qr",
    "datamatrix",
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
    "itf14",
    "code128",
    "code39",
    "code93",
  ],
};

export interface CameraPreviewProps {
  readonly onScan: (code: string) => void;
}

export function CameraPreview({ onScan }: CameraPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isNewCode] = useState(createRepeatFilter);

  if (hasFailed) {
    return (
      <Banner
        tone="warning"
        icon="camera-off"
        message={t("scanning.camera.failed")}
        action={{ label: t("common.actions.retry"), onPress: () => setHasFailed(false) }}
      />
    );
  }

  return (
    <View className="gap-2">
      <View className="h-60 items-center justify-center overflow-hidden rounded-2xl bg-backdrop">
        <CameraView
          testID="camera"
          style={StyleSheet.absoluteFill}
          enableTorch={isTorchOn}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={({ data }) => {
            if (isNewCode(data)) onScan(data);
          }}
          onMountError={() => setHasFailed(true)}
        />
        <View className="h-40 w-48 rounded-2xl border-2 border-on-fill" />
        <View className="absolute bottom-2 end-2">
          <IconButton
            variant="secondary"
            icon={isTorchOn ? "zap-off" : "zap"}
            label={t(isTorchOn ? "scanning.camera.torchOff" : "scanning.camera.torchOn")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <Text tone="muted" align="center">
        {t("scanning.camera.hint")}
      </Text>
    </View>
  );
}
