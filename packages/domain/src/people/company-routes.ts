import { z } from "zod";

import { companySchema } from "../accounts/profile-routes";
import { ACCOUNT_ACCESS, ADMIN_ACCESS } from "../api/access";
import { defineRoute } from "../api/route";
import { companyNameField, currencyField, timeZoneField } from "./company-fields";

const companyBody = z.object({
  name: companyNameField,
  currency: currencyField,
  timeZone: timeZoneField,
});

export type CompanySettings = z.infer<typeof companyBody>;

export const companyRoutes = {
  createCompany: defineRoute({
    method: "POST",
    path: "/companies",
    summary: "Create an empty company with the caller as its admin",
    access: ACCOUNT_ACCESS,
    topics: ["account"],
    body: companyBody,
    response: companySchema,
  }),
  updateCompany: defineRoute({
    method: "PATCH",
    path: "/company",
    summary: "Change the active company's name, currency or time zone; amounts are not converted",
    access: ADMIN_ACCESS,
    topics: ["account", "people", "jobs", "equipment"],
    body: companyBody.partial(),
    response: companySchema,
  }),
};
