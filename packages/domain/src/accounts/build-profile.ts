import type { Company, Profile } from "./profile-routes";

export type ProfileAccount = Omit<Profile["user"], "companyIds" | "roleByCompany" | "active">;

/** `companies` are those in which the account has an active membership. */
export function buildProfile(account: ProfileAccount, companies: Company[]): Profile {
  const user = {
    ...account,
    companyIds: companies.map((company) => company.id),
    roleByCompany: Object.fromEntries(companies.map((company) => [company.id, company.role.id])),
    active: companies.length > 0,
  };
  return { user, companies };
}
