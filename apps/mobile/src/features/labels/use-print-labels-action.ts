import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { MenuAction } from "../../components/actions-menu";
import { useCanCall } from "../../state/use-session";
import { LABEL_SOURCES, type LabelType } from "./label-sources";

/** The entry of a list's menu that opens the labels screen. */
export function usePrintLabelsAction(type: LabelType): MenuAction {
  const { t } = useTranslation();
  const { printRoute, screenPath } = LABEL_SOURCES[type];
  const canPrint = useCanCall(printRoute);
  return {
    label: t("labels.title"),
    description: t("labels.description"),
    icon: "printer",
    isVisible: canPrint,
    onPress: () => router.push(screenPath),
  };
}
