import type { Settings } from "../settings";
import { StartupError } from "../startup-error";
import { createDirectoryFileStore } from "./directory-file-store";
import type { FileStore } from "./file-store";

type StoreSettingName =
  "FILES_DIR" | `S3_${"ENDPOINT" | "BUCKET" | "ACCESS_KEY_ID" | "SECRET_ACCESS_KEY"}`;

/** Uses the S3-compatible store when S3_ENDPOINT or S3_BUCKET is set, and FILES_DIR otherwise. */
export async function createFileStore(settings: Settings): Promise<FileStore> {
  function requireSetting(name: StoreSettingName): string {
    const value = settings[name];
    if (value === undefined) throw new StartupError(`${name} is required`);
    return value;
  }

  if (!settings.S3_ENDPOINT && !settings.S3_BUCKET) {
    return createDirectoryFileStore(requireSetting("FILES_DIR")).catch((error) => {
      throw new StartupError("Cannot create the directory FILES_DIR", error);
    });
  }
  const options = {
    endpoint: requireSetting("S3_ENDPOINT"),
    bucket: requireSetting("S3_BUCKET"),
    accessKeyId: requireSetting("S3_ACCESS_KEY_ID"),
    secretAccessKey: requireSetting("S3_SECRET_ACCESS_KEY"),
    region: settings.S3_REGION,
    forcePathStyle: settings.S3_FORCE_PATH_STYLE,
  };
  // A dynamic import keeps the AWS SDK out of the memory of servers that use a directory.
  const { createS3FileStore } = await import("./s3-file-store");
  return createS3FileStore(options);
}
