import { readdir } from "node:fs/promises";
import { join } from "node:path";

export function listStoredFiles(server, { companyId }) {
  return readdir(join(server.settings.FILES_DIR, companyId)).catch(() => []);
}
