import { createEquipment } from "@ridgeboard/test/support/equipment-fixtures";
import { createTestCompany } from "@ridgeboard/test/support/test-company";

/** A company with a manager, two workers and one available welder. */
export async function createCrew(server, companyFields = {}) {
  const company = await createTestCompany(server, companyFields);
  const manager = await company.addMember("warehouse_manager");
  const worker = await company.addMember("worker");
  const coworker = await company.addMember("worker", { displayName: "Luis Ortega" });
  return { company, manager, worker, coworker, welder: await createEquipment(manager) };
}
