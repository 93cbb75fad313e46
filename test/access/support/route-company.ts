import { createStockedMaterial } from "../../support/inventory-fixtures";
import { advanceJob, createJob } from "../../support/job-fixtures";
import { createTestCompany } from "../../support/test-company";
import { createWarehouse } from "../../support/warehouse-fixtures";

/** `worker` is on the team of every job, and requests all equipment; `otherWorker` does neither. */
export const ROLE_BY_CALLER = {
  admin: "admin",
  manager: "warehouse_manager",
  inspector: "qc",
  worker: "worker",
  otherWorker: "worker",
  noPermissions: [],
};

export const ALL_CALLERS = Object.keys(ROLE_BY_CALLER);
export const PUBLIC = [...ALL_CALLERS, "signedOut"];
export const ADMIN = ["admin"];
export const MANAGERS = ["admin", "manager"];
export const MANAGERS_AND_WORKERS = [...MANAGERS, "worker", "otherWorker"];
export const DEFAULT_ROLES = [...MANAGERS_AND_WORKERS, "inspector"];
export const JOB_VIEWERS = [...MANAGERS, "inspector", "worker"];

/** A company with one member per caller name. The names of its records contain `marker`. */
export async function createRouteCompany(server, marker) {
  const company = await createTestCompany(server, { name: `${marker} Roofing` });
  for (const [callerName, role] of Object.entries(ROLE_BY_CALLER)) {
    company[callerName] = await company.addMember(role, { displayName: `${marker} ${callerName}` });
  }
  const { admin, worker, inspector } = company;
  const warehouse = await createWarehouse(admin, { name: `${marker} Yard` });
  const material = await createStockedMaterial(admin, warehouse, "100000", {
    name: `${marker} membrane`,
  });

  async function addJob(status = "created") {
    const fields = {
      title: `${marker} reroof`,
      warehouseIds: [warehouse.id],
      memberIds: [worker.id],
    };
    return advanceJob(await createJob(admin, fields), status, { teamMember: worker, inspector });
  }

  return { ...company, server, marker, warehouse, material, job: await addJob(), addJob };
}
