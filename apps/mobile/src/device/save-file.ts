import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Streams `content` to the cache directory, and offers the file in the system's share sheet. */
export async function saveFile(
  content: ReadableStream<Uint8Array>,
  fileName: string,
  mimeType: string,
): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next save.
  const directory = new Directory(Paths.cache, "downloads");
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  await content.pipeTo(file.writableStream());
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
