import { serializeStockKey } from "@ridgeboard/domain/inventory/ledger";
import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import type { JobLine } from "@ridgeboard/domain/movements/movement-schemas";
import type { QcResult } from "@ridgeboard/domain/qc/qc-schemas";
import { Dialog } from "@ridgeboard/ui/components/dialog";
import { SkeletonList } from "@ridgeboard/ui/components/skeleton";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useApiQuery } from "../../../api/use-api-query";
import { QueryPlaceholder } from "../../../components/query-state";
import { FormDialog } from "../../../forms/form-dialog";
import { useFormat } from "../../../i18n/use-format";
import { MaterialLine } from "../../inventory";
import { OpenPunchItemsBanner, usePunchList } from "../../qc";
import { useLeftoversController } from "../use-leftovers-controller";
import { JobLineRow } from "./job-line-row";
import { OutdatedBanner } from "./outdated-banner";

interface SendToQcDialogProps {
  readonly job: JobSummary;
  readonly onClose: () => void;
}

/** Lists what is out, takes the unused part of each line, and sends the job to QC. */
export function SendToQcDialog({ job, onClose }: SendToQcDialogProps): ReactElement {
  const { t } = useTranslation();
  const input = { params: { id: job.id } };
  const materials = useApiQuery(movementRoutes.getJobMaterials, { ...input, query: {} });
  const punchList = usePunchList(job.id);

  if (materials.data)
    return (
      <LeftoversDialog
        job={job}
        jobLines={materials.data.items}
        punchList={punchList}
        onClose={onClose}
      />
    );
  return (
    <Dialog title={t("jobs.actions.send_to_qc")} subtitle={job.title} onClose={onClose}>
      <QueryPlaceholder query={materials} skeleton={<SkeletonList rowCount={2} />} />
    </Dialog>
  );
}

interface LeftoversDialogProps extends SendToQcDialogProps {
  readonly jobLines: readonly JobLine[];
  readonly punchList: readonly QcResult[];
}

function LeftoversDialog({
  job,
  jobLines,
  punchList,
  onClose,
}: LeftoversDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const controller = useLeftoversController(job, jobLines, onClose);
  const { form, lines, canReturn } = controller;

  function getMessage(): string {
    if (lines.length === 0) return t("movements.outstanding.none");
    return canReturn ? t("movements.leftovers.message") : t("movements.outstanding.message");
  }

  function renderLine(line: JobLine, index: number): ReactElement {
    if (!canReturn) return <JobLineRow key={serializeStockKey(line)} line={line} />;
    return (
      <MaterialLine
        // A field is bound to its index, so a line that moves must mount again.
        key={`${index}:${serializeStockKey(line)}`}
        form={form}
        name={`lines.${index}.quantity`}
        material={{ name: line.materialName, unit: line.unit }}
        description={t("movements.line.out", {
          warehouseName: line.warehouseName,
          quantity: formatQuantity(line.netQuantity, line.unit),
        })}
        label={t("movements.leftovers.quantity")}
        stepperMaximum={line.netQuantity}
      />
    );
  }

  return (
    <FormDialog
      form={form}
      size={lines.length > 0 ? "large" : "medium"}
      title={t("jobs.actions.send_to_qc")}
      subtitle={job.title}
      submitLabel={t("jobs.actions.send_to_qc")}
      onClose={onClose}
    >
      <OpenPunchItemsBanner punchList={punchList} />
      {controller.isOutdated && <OutdatedBanner onUpdate={controller.updateLines} />}
      <Text tone="muted">{getMessage()}</Text>
      {lines.length > 0 && <View className="gap-2">{lines.map(renderLine)}</View>}
    </FormDialog>
  );
}
