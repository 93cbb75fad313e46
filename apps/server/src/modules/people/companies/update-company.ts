import type { Company } from "@ridgeboard/domain/accounts/profile-routes";
import type { companyRoutes } from "@ridgeboard/domain/people/company-routes";

import type { CommandContext } from "../../../platform/http/command";
import { assertCurrencySupported } from "../assert-currency-supported";
import { assertTimeZoneSupported } from "../assert-time-zone-supported";
import { lockActorCompany } from "../lock-company";
import { recordAuditEntries } from "../record-audit-entries";

const AUDITED_FIELDS = [
  { field: "name", kind: "company_renamed" },
  { field: "currency", kind: "company_currency_changed" },
  { field: "timeZone", kind: "company_time_zone_changed" },
] as const;

export async function updateCompany(
  context: CommandContext<typeof companyRoutes.updateCompany>,
): Promise<Company> {
  const { transaction, body } = context;
  const previous = await lockActorCompany(context);
  const company = { ...previous, ...body };
  const { name, currency, timeZone } = company;
  assertCurrencySupported(currency);
  await assertTimeZoneSupported(transaction, timeZone);

  await transaction
    .updateTable("companies")
    .set({ name, currency, timeZone })
    .where("id", "=", company.id)
    .execute();
  const changedFields = AUDITED_FIELDS.filter(({ field }) => company[field] !== previous[field]);
  await recordAuditEntries(
    context,
    changedFields.map(({ field, kind }) => ({
      kind,
      payload: { previousValue: previous[field], value: company[field] },
    })),
  );
  return company;
}
