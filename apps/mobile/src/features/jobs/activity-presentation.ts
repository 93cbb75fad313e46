import { isPhoto } from "@ridgeboard/domain/documents/document-rules";
import type { JobActivity } from "@ridgeboard/domain/jobs/job-activity";
import type { Tone } from "@ridgeboard/ui/theme";
import type { TFunction } from "i18next";

import type { Formatters } from "../../i18n/use-format";

interface ActivityDescription {
  readonly message: string;
  readonly detail?: string;
  readonly tone?: Tone;
}

export function describeActivity(
  t: TFunction,
  format: Formatters,
  { kind, payload, actorName: actor }: JobActivity,
): ActivityDescription {
  switch (kind) {
    case "material_pulled":
    case "material_returned":
      return {
        tone: "neutral",
        message: t(`jobs.activity.${kind}`, {
          actor,
          quantity: format.formatQuantity(payload.quantity, payload.unit),
          material: payload.materialName,
          warehouse: payload.warehouseName,
          price: format.formatMoney(payload.unitPrice),
        }),
      };
    case "qc_approved":
    case "qc_rejected":
      return {
        tone: kind === "qc_approved" ? "success" : "danger",
        message: t(`jobs.activity.${kind}`, { actor }),
        detail: payload.notes,
      };
    case "punch_item_fixed":
      return {
        tone: "success",
        message: t("qc.activity.punch_item_fixed", { actor, title: payload.title }),
        detail: payload.note,
      };
    case "punch_item_reopened":
      return {
        tone: "warning",
        message: t("qc.activity.punch_item_reopened", { actor, title: payload.title }),
      };
    case "job_updated":
      return {
        message: t("jobs.activity.job_updated", { actor }),
        detail: payload.fields
          .map((field) => t(`jobs.fields.${field}`))
          .join(t("common.separator")),
      };
    case "note_added":
      return { message: t("documents.activity.note_added", { actor }), detail: payload.text };
    case "document_added":
    case "document_removed":
      return {
        tone: "neutral",
        message: t(`documents.activity.${kind}.${isPhoto(payload) ? "photo" : "file"}`, {
          actor,
          name: payload.name,
        }),
      };
    default:
      return { message: t(`jobs.activity.${kind}`, { actor }) };
  }
}
