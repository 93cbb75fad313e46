import type { JobLine } from "@ridgeboard/domain/movements/movement-schemas";
import { isZero } from "@ridgeboard/domain/numbers/decimal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { WriteButton } from "../../../components/write-button";

interface JobLineActionsProps {
  readonly line: JobLine;
  readonly isReturning: boolean;
  /** Absent when the line's warehouse is no longer on the job. */
  readonly onPull?: () => void;
  readonly onReturn: () => void;
  readonly onReturnPart: () => void;
}

/** Pull is as wide as the two return buttons, so a return never shifts the lines below it. */
export function JobLineActions({
  line,
  isReturning,
  onPull,
  onReturn,
  onReturnPart,
}: JobLineActionsProps): ReactElement | null {
  const { t } = useTranslation();
  if (isZero(line.netQuantity)) {
    if (!onPull) return null;
    return (
      <WriteButton
        variant="secondary"
        size="compact"
        className="min-w-48"
        label={t("movements.pull.submit")}
        onPress={onPull}
      />
    );
  }
  return (
    <>
      <WriteButton
        variant="ghost"
        size="compact"
        label={t("movements.return.part")}
        isDisabled={isReturning}
        onPress={onReturnPart}
      />
      <WriteButton
        variant="secondary"
        size="compact"
        label={t("movements.return.submit")}
        isBusy={isReturning}
        onPress={onReturn}
      />
    </>
  );
}
