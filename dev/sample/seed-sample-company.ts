import { getConnectionConfig } from "@ridgeboard/server/platform/database/create-pool";
import pg from "pg";

import { backdateJobHistory } from "./backdate-job-history";
import type { SampleServer, SampleTeam } from "./sample-context";
import { seedDocuments } from "./seed-documents";
import { seedEquipment } from "./seed-equipment";
import { seedInventory } from "./seed-inventory";
import { seedJobs } from "./seed-jobs";
import { seedPeople } from "./seed-people";

/** Fills an empty server through its HTTP API, as users would. */
export async function seedSampleCompany(server: SampleServer): Promise<SampleTeam> {
  const team = await seedPeople(server);
  const inventory = await seedInventory(team);
  const jobs = await seedJobs(team, inventory);
  await seedDocuments(team, jobs);

  const databaseClient = new pg.Client(getConnectionConfig(server.databaseUrl));
  await databaseClient.connect();
  try {
    await backdateJobHistory(databaseClient);
    await seedEquipment(team, inventory, databaseClient);
  } finally {
    await databaseClient.end();
  }
  return team;
}
