import { createFieldError } from "@ridgeboard/domain/errors/api-error";
import type { labelRoutes } from "@ridgeboard/domain/labels/label-routes";
import { buildLabelCode, type LabelTarget } from "@ridgeboard/domain/scanning/label-code";
import type { FastifyReply } from "fastify";

import { isOneOf } from "../../platform/database/conditions";
import type { RequestContext } from "../../platform/http/endpoint";
import { sendPdf } from "../../platform/pdf/send-pdf";

type LabelContext = RequestContext<(typeof labelRoutes)[keyof typeof labelRoutes]>;

interface LabeledRecord {
  readonly id: string;
  readonly name: string;
  readonly identifier: string;
}

export async function printMaterialLabels(context: LabelContext): Promise<FastifyReply> {
  const materials = await context.database
    .selectFrom("materials")
    .select(["id", "name", "sku as identifier"])
    .where("companyId", "=", context.actor.companyId)
    .where("archived", "=", false)
    .where(isOneOf("id", context.body.ids))
    .execute();
  return sendLabelSheets(context, "material", materials);
}

export async function printEquipmentLabels(context: LabelContext): Promise<FastifyReply> {
  const equipment = await context.database
    .selectFrom("equipment")
    .select(["id", "name", "serial as identifier"])
    .where("companyId", "=", context.actor.companyId)
    .where("archived", "=", false)
    .where(isOneOf("id", context.body.ids))
    .execute();
  return sendLabelSheets(context, "equipment", equipment);
}

async function sendLabelSheets(
  { services, actor, body, reply }: LabelContext,
  type: LabelTarget["type"],
  records: readonly LabeledRecord[],
): Promise<FastifyReply> {
  const { ids, ...sheetOptions } = body;
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const labels = ids.map((id) => {
    const record = recordsById.get(id);
    if (!record) throw createFieldError("ids", "not_found");
    return { ...record, qrPayload: buildLabelCode(services.settings.PUBLIC_URL, { type, id }) };
  });
  const content = await services.workerPool.runTask("renderLabelSheets", {
    ...sheetOptions,
    locale: actor.locale,
    labels,
  });
  return sendPdf(reply, `${type}-labels.pdf`, content);
}
