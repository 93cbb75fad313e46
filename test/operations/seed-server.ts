import { seedSampleCompany } from "@ridgeboard/dev/sample/seed-sample-company";

export function seedServer({ url, settings, inbox }) {
  return seedSampleCompany({
    serverUrl: url,
    databaseUrl: settings.DATABASE_URL,
    waitForMessage: inbox.takeMessage,
  });
}
