import { pickFiles } from "../journeys/support/pick-files";

const ANY_ID = "00000000-0000-4000-8000-000000000000";
const NEXT = "common.actions.next";
const PRICE_LIST = [
  "Name,SKU,Unit,Unit price,Quantity,Warehouse",
  "Ridge vent 4 ft,RV-400,piece,14.25,1200,Main Yard",
  "ألواح عزل 50 مم,INS-50,لوح,1249.99,40.5,North Depot",
  "Architectural shingle,SH-1010,bundle,41.00,,",
];
const INVALID_PRICE_LINES = ["Roofing nail,RN-1,piece,0.004,500,", "Tape,4.00638E+12,roll,9,1,"];

/**
 * Every screen, tab and main dialog, grouped by the browser session that visits it.
 *
 * A group's `user` and a path's `[placeholder]` are keys of the sample data. A screen's steps run
 * after its path has loaded: each is the catalog key of a button to press, or a function.
 */
export const SCREEN_GROUPS = [
  {
    name: "signed out",
    screens: [
      defineScreen("sign-in", "/sign-in"),
      defineScreen("sign-in-invalid", "/sign-in", "accounts.signIn.title"),
      defineScreen("register", "/register"),
      defineScreen("verify", `/verify?challengeId=${ANY_ID}`),
      defineScreen("forgot-password", "/forgot-password"),
      defineScreen("reset-password", `/reset-password?challengeId=${ANY_ID}`),
      defineScreen("invitation", "/invite/[invitationToken]"),
      defineScreen("web-link-expired", "/web-link"),
    ],
  },
  {
    name: "worker",
    user: "worker",
    screens: [
      defineScreen("dashboard-worker", "/"),
      defineScreen("dashboard-recent-jobs", "/dashboard", createScrollStep("dashboard.recentJobs")),
      defineScreen("notifications", "/dashboard/notifications"),
      defineScreen("job-materials", "/jobs/[startedJob]"),
      defineScreen("job-details", "/jobs/[startedJob]", "jobs.detail.facts"),
      defineScreen("job-team", "/jobs/[startedJob]?tab=team"),
      defineScreen("job-add-note", "/jobs/[startedJob]?tab=activity", "documents.notes.add"),
      defineScreen("job-pull-picker", "/jobs/[startedJob]", "movements.pull.title"),
      defineScreen("job-pull", "/jobs/[newJob]", "movements.pull.submit"),
      defineScreen("job-return-part", "/jobs/[startedJob]", "movements.return.part"),
      defineScreen("job-send-to-qc", "/jobs/[startedJob]", "jobs.actions.send_to_qc"),
      defineScreen("job-created", "/jobs/[newJob]"),
      defineScreen("job-load", "/jobs/[newJob]/load"),
      defineScreen("job-movements", "/jobs/[startedJob]/movements"),
      defineScreen("job-not-available", `/jobs/${ANY_ID}`),
      defineScreen("equipment-held", "/equipment/[heldEquipment]"),
      defineScreen("equipment-checkout", "/equipment/[availableEquipment]/checkout"),
      defineScreen("equipment-return", "/equipment/[heldEquipment]/return"),
      defineScreen("scan", "/scan"),
      defineScreen("not-permitted", "/settings/warehouses"),
      defineScreen("not-found", "/+not-found"),
    ],
  },
  {
    name: "worker on a rejected job",
    user: "rejectedJobWorker",
    screens: [
      defineScreen("job-rejected", "/jobs/[rejectedJob]"),
      defineScreen("job-punch-list", "/jobs/[rejectedJob]/punch-list"),
    ],
  },
  {
    name: "inspector",
    user: "inspector",
    screens: [
      defineScreen("dashboard-inspector", "/dashboard"),
      defineScreen("qc-review", "/jobs/[jobInQc]/review"),
      defineScreen("qc-approve", "/jobs/[jobInQc]/review", "qc.approve"),
      defineScreen("qc-failed-item", "/jobs/[jobInQc]/review", failFirstItem),
      defineScreen("qc-history", "/jobs/[rejectedJob]/qc-history"),
      defineScreen("photo-viewer", "/documents/[photo]"),
    ],
  },
  {
    name: "warehouse manager",
    user: "manager",
    screens: [
      defineScreen("dashboard-manager", "/dashboard"),
      defineScreen("inventory", "/inventory"),
      defineScreen("inventory-no-results", "/inventory?q=xylophone"),
      defineScreen("inventory-actions", "/inventory", "common.actions.moreActions"),
      defineScreen("inventory-new", "/inventory/new"),
      defineScreen("inventory-item", "/inventory/[material]"),
      defineScreen(
        "inventory-history",
        "/inventory/[material]",
        createScrollStep("inventory.history.title"),
      ),
      defineScreen("inventory-edit", "/inventory/[material]/edit"),
      defineScreen("inventory-receive", "/inventory/receive?materialId=[material]"),
      defineScreen("inventory-transfer", "/inventory/transfer"),
      defineScreen("inventory-picker", "/inventory/receive", "stock.addItems"),
      defineScreen("inventory-count", "/inventory/count?materialId=[material]"),
      defineScreen("inventory-import", "/inventory/import"),
      defineScreen("inventory-import-preview", "/inventory/import", createImportStep(PRICE_LIST)),
      defineScreen(
        "inventory-import-errors",
        "/inventory/import",
        createImportStep([...PRICE_LIST, ...INVALID_PRICE_LINES]),
      ),
      defineScreen("inventory-labels", "/inventory/labels"),
      defineScreen(
        "inventory-labels-print",
        "/inventory/labels",
        "labels.selectAll",
        "labels.title",
      ),
      defineScreen("equipment", "/equipment"),
      defineScreen("equipment-new", "/equipment/new"),
      defineScreen("equipment-requested", "/equipment/[requestedEquipment]"),
      defineScreen("equipment-history", "/equipment/[repairedEquipment]"),
      defineScreen("equipment-maintenance", "/equipment/[repairedEquipment]", openMaintenanceLog),
      defineScreen("equipment-edit", "/equipment/[availableEquipment]/edit"),
      defineScreen("equipment-requests", "/equipment/requests"),
      defineScreen("equipment-decline", "/equipment/requests", "equipment.requests.decline"),
      defineScreen("equipment-import", "/equipment/import"),
      defineScreen("equipment-labels", "/equipment/labels"),
      defineScreen("scan-unknown", "/scan", scanUnknownCode),
      defineScreen("warehouses", "/settings/warehouses"),
      defineScreen("warehouses-add", "/settings/warehouses", "warehouses.add"),
    ],
  },
  {
    name: "admin",
    user: "admin",
    screens: [
      defineScreen("dashboard-admin", "/dashboard"),
      defineScreen("jobs", "/jobs"),
      defineScreen("job-completed", "/jobs/[completedJob]"),
      defineScreen("job-activity", "/jobs/[completedJob]?tab=activity"),
      defineScreen("job-documents", "/jobs/[completedJob]?tab=documents"),
      defineScreen("job-report", "/jobs/[completedJob]", "jobReport.title"),
      defineScreen("job-plan", "/jobs/[newJob]/plan"),
      defineScreen("job-plan-copy", "/jobs/[newJob]/plan", "movements.plan.copy"),
      defineScreen(
        "job-delete",
        "/jobs/[newJob]",
        "common.actions.moreActions",
        "jobs.actions.delete",
      ),
      defineScreen("photo-details", "/documents/[photo]", "documents.details.title"),
      defineScreen("wizard-details", "/jobs/new"),
      defineScreen("wizard-warehouses", "/jobs/[newJob]/edit", NEXT),
      defineScreen("wizard-team", "/jobs/[newJob]/edit?step=team"),
      defineScreen("wizard-documents", "/jobs/[newJob]/edit?step=team", NEXT),
      defineScreen("wizard-review", "/jobs/[newJob]/edit?step=team", NEXT, NEXT),
      defineScreen("reports", "/settings/reports"),
      defineScreen(
        "reports-charts",
        "/settings/reports",
        createScrollStep("reports.statuses.title"),
      ),
      defineScreen("reports-export", "/settings/reports", "reports.export.title"),
      defineScreen("reports-jobs", "/settings/reports/jobs"),
      defineScreen("reports-movements", "/settings/reports/movements"),
      defineScreen("people", "/settings/people"),
      defineScreen("people-invited", "/settings/people?view=invited"),
      defineScreen("people-invite", "/settings/people", "people.invitations.invite"),
      defineScreen("people-person", "/settings/people/[person]"),
      defineScreen("roles", "/settings/roles"),
      defineScreen("roles-grid", "/settings/roles/[workerRole]"),
      defineScreen("settings", "/settings"),
      defineScreen("settings-theme", "/settings", openThemeSheet),
      defineScreen("settings-profile", "/settings/profile"),
      defineScreen("settings-delete-account", "/settings/profile", openAccountDeletion),
      defineScreen("settings-password", "/settings/password"),
      defineScreen("settings-devices", "/settings/devices"),
      defineScreen("settings-company", "/settings/company"),
      defineScreen("settings-checklist", "/settings/checklist"),
      defineScreen("settings-checklist-add", "/settings/checklist", "qc.checklist.add"),
      defineScreen("settings-audit", "/settings/audit"),
      defineScreen("companies", "/companies"),
    ],
  },
  {
    name: "empty company",
    user: "newAdmin",
    screens: [
      defineScreen("empty-dashboard", "/dashboard"),
      defineScreen("empty-notifications", "/dashboard/notifications"),
      defineScreen("empty-jobs", "/jobs"),
      defineScreen("empty-inventory", "/inventory"),
      defineScreen("empty-equipment", "/equipment"),
      defineScreen("empty-reports", "/settings/reports"),
    ],
  },
  {
    name: "server error",
    user: "admin",
    failingUrl: /\/api\/(jobs|documents)\b/,
    screens: [
      defineScreen("error-jobs", "/jobs"),
      defineScreen("error-photo-viewer", "/documents/[photo]"),
    ],
  },
  {
    name: "offline",
    user: "worker",
    screens: [
      defineScreen("offline-inventory", "/inventory", disconnectNetwork),
      defineScreen("offline-job", "/jobs/[startedJob]"),
      defineScreen("offline-not-cached", "/equipment"),
    ],
  },
];

function defineScreen(name, path, ...steps) {
  return { name, path, steps };
}

function createScrollStep(headingKey) {
  return (page, t) =>
    page
      .getByRole("heading", { name: t(headingKey) })
      .evaluate((heading) => heading.scrollIntoView());
}

function createImportStep(lines) {
  return async (page, t) => {
    const button = page.getByRole("button", { name: t("imports.file.choose") });
    await pickFiles(page, button, { "price-list.csv": Buffer.from(lines.join("\n")) });
    await page.getByRole("heading", { name: t("imports.preview.title") }).waitFor();
  };
}

function openMaintenanceLog(page, t) {
  return page.getByRole("tab", { name: t("equipment.history.maintenance.tab") }).click();
}

async function scanUnknownCode(page, t) {
  await page.getByRole("textbox", { name: t("scanning.code") }).fill("036000291452");
  await page.keyboard.press("Enter");
}

function openThemeSheet(page, t) {
  return page.getByRole("button", { name: t("settings.theme") }).click();
}

async function disconnectNetwork(page, t) {
  await page.context().setOffline(true);
  await page.getByRole("alert").getByText(t("common.offline.title")).first().waitFor();
}

function openAccountDeletion(page, t) {
  return page.getByRole("button", { name: t("accounts.deletion.action") }).click();
}

async function failFirstItem(page, t) {
  await page
    .getByRole("radio", { name: t("qc.outcomes.fail") })
    .first()
    .click();
  await page.getByRole("textbox", { name: t("qc.finding") }).scrollIntoViewIfNeeded();
}
