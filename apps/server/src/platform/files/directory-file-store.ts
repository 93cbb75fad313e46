import { access, copyFile, mkdir, open, rm } from "node:fs/promises";
import { dirname, join } from "node:path";

import { type FileStore, throwStorageError } from "./file-store";

export async function createDirectoryFileStore(rootDirectory: string): Promise<FileStore> {
  await mkdir(rootDirectory, { recursive: true });
  const getPath = (key: string): string => join(rootDirectory, key);

  return {
    writeFile: (key, sourcePath) =>
      copyFileDurably(sourcePath, getPath(key)).catch(throwStorageError),
    openFile: (key, range) =>
      open(getPath(key)).then(
        (file) => file.createReadStream(range),
        (error) => (isMissingFileError(error) ? null : throwStorageError(error)),
      ),
    hasFile: (key) =>
      access(getPath(key)).then(
        () => true,
        (error) => (isMissingFileError(error) ? false : throwStorageError(error)),
      ),
    deleteFile: (key) => rm(getPath(key), { force: true }).catch(throwStorageError),
    close: () => undefined,
  };
}

async function copyFileDurably(sourcePath: string, destinationPath: string): Promise<void> {
  const directory = dirname(destinationPath);
  const createdDirectory = await mkdir(directory, { recursive: true });
  await copyFile(sourcePath, destinationPath);
  await syncPath(destinationPath, "r+");
  // Windows cannot fsync a directory.
  if (process.platform === "win32") return;
  await syncPath(directory, "r");
  if (createdDirectory) await syncPath(dirname(createdDirectory), "r");
}

async function syncPath(path: string, flags: "r" | "r+"): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

function isMissingFileError(error: NodeJS.ErrnoException): boolean {
  return error.code === "ENOENT";
}
