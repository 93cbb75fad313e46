/** Safari reads the object URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function saveFile(
  content: ReadableStream<Uint8Array>,
  fileName: string,
  mimeType: string,
): Promise<void> {
  // Response.blob() would replace the stream's error with a TypeError.
  const parts: Blob[] = [];
  await content.pipeTo(
    new WritableStream({ write: (chunk) => void parts.push(new Blob([chunk as BlobPart])) }),
  );
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
