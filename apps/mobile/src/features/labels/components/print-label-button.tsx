import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { WriteIconButton } from "../../../components/write-button";
import { useCanCall } from "../../../state/use-session";
import { LABEL_SOURCES, type LabelType } from "../label-sources";
import { PrintLabelsDialog } from "./print-labels-dialog";

interface PrintLabelButtonProps {
  readonly type: LabelType;
  readonly id: string;
}

/** A header button for one record's label. Renders nothing for a role that may not print. */
export function PrintLabelButton({ type, id }: PrintLabelButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const canPrint = useCanCall(LABEL_SOURCES[type].printRoute);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!canPrint) return null;

  return (
    <>
      <WriteIconButton
        icon="printer"
        tone="accent"
        label={t("labels.printOne")}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <PrintLabelsDialog type={type} ids={[id]} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
