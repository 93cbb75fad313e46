import { stat } from "node:fs/promises";

import { isPhoto } from "@ridgeboard/domain/documents/document-rules";
import {
  type DocumentMime,
  documentMimeSchema,
} from "@ridgeboard/domain/documents/document-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { fileTypeFromFile } from "file-type";

import { prepareImage } from "./prepare-image";

export interface PreparedFile {
  readonly mime: DocumentMime;
  readonly path: string;
  readonly sizeBytes: number;
  readonly thumbnailPath: string | null;
  readonly width: number | null;
  readonly height: number | null;
}

/** Judges the type by content alone. The client's file name and Content-Type are ignored. */
export async function prepareFile(uploadPath: string): Promise<PreparedFile> {
  // Detection rejects on some truncated headers, which are no supported type either.
  const fileType = await fileTypeFromFile(uploadPath).catch(() => undefined);
  const { data: mime } = documentMimeSchema.safeParse(fileType?.mime);
  if (!mime) throw new ApiError("unsupported_file_type");

  const file = isPhoto({ mime })
    ? await prepareImage(uploadPath)
    : { path: uploadPath, thumbnailPath: null, width: null, height: null };
  const { size } = await stat(file.path);
  return { ...file, mime, sizeBytes: size };
}
