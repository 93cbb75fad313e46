import { ADMIN_ACCESS, type CompanyAccess, requirePermission } from "@ridgeboard/domain/api/access";
import type { IconName } from "@ridgeboard/ui/components/icon";
import type { Href } from "expo-router";
import type { ParseKeys } from "i18next";

export interface SettingsLink {
  readonly group: "company" | "account";
  readonly titleKey: ParseKeys;
  readonly icon: IconName;
  readonly href: Href;
  /** Omitted when every member sees the row. */
  readonly access?: CompanyAccess;
}

/** The rows of the More screen that open another screen, in display order. */
export const SETTINGS_LINKS: readonly SettingsLink[] = [
  {
    group: "company",
    titleKey: "common.navigation.reports",
    icon: "bar-chart-2",
    href: "/settings/reports",
    access: requirePermission("reports", "view"),
  },
  {
    group: "company",
    titleKey: "common.navigation.warehouses",
    icon: "map-pin",
    href: "/settings/warehouses",
    access: requirePermission("warehouses", "view"),
  },
  {
    group: "company",
    titleKey: "common.navigation.people",
    icon: "users",
    href: "/settings/people",
    access: requirePermission("users", "view"),
  },
  {
    group: "company",
    titleKey: "people.roles.title",
    icon: "shield",
    href: "/settings/roles",
    access: requirePermission("users", "view"),
  },
  {
    group: "company",
    titleKey: "people.companies.settings",
    icon: "briefcase",
    href: "/settings/company",
    access: ADMIN_ACCESS,
  },
  {
    group: "company",
    titleKey: "qc.checklist.title",
    icon: "check-square",
    href: "/settings/checklist",
    access: ADMIN_ACCESS,
  },
  {
    group: "company",
    titleKey: "people.audit.title",
    icon: "file-text",
    href: "/settings/audit",
    access: ADMIN_ACCESS,
  },
  { group: "company", titleKey: "people.companies.switch", icon: "repeat", href: "/companies" },
  { group: "account", titleKey: "accounts.profile.title", icon: "user", href: "/settings/profile" },
  {
    group: "account",
    titleKey: "accounts.changePassword.title",
    icon: "lock",
    href: "/settings/password",
  },
  {
    group: "account",
    titleKey: "accounts.devices.title",
    icon: "smartphone",
    href: "/settings/devices",
  },
];
