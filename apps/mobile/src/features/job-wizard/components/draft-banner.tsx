import { Banner } from "@ridgeboard/ui/components/banner";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DiscardDialog } from "../../../forms/discard-dialog";

export function DraftBanner({ onDiscard }: { readonly onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        icon="edit-3"
        message={t("common.forms.draftRestored")}
        action={{ label: t("common.actions.startOver"), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <DiscardDialog onDiscard={onDiscard} onKeepEditing={() => setIsConfirming(false)} />
      )}
    </>
  );
}
