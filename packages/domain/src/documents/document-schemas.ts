import { z } from "zod";

import { createOptionalTextField } from "../api/request-fields";
import { idValue, instantValue } from "../api/response-fields";

export const MAX_DOCUMENT_NAME_LENGTH = 255;
export const PHOTO_TAGS = ["before", "during", "after"] as const;

export const documentMimeSchema = z.enum(["application/pdf", "image/jpeg", "image/png"]);
export const photoTagSchema = z.enum(PHOTO_TAGS);
export const fileVariantSchema = z.enum(["original", "thumbnail"]);
export const captionField = createOptionalTextField(300);

export const documentSchema = z.object({
  id: idValue,
  jobId: idValue,
  name: z.string(),
  mime: documentMimeSchema,
  sizeBytes: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  tag: photoTagSchema.nullable(),
  caption: z.string(),
  uploadedBy: idValue,
  uploaderName: z.string(),
  createdAt: instantValue,
  url: z.string().meta({ description: "Absolute, signed, and valid for 5 minutes" }),
  thumbnailUrl: z.string().nullable(),
});

export type JobDocument = z.infer<typeof documentSchema>;
export type DocumentMime = z.infer<typeof documentMimeSchema>;
export type PhotoTag = z.infer<typeof photoTagSchema>;
export type FileVariant = z.infer<typeof fileVariantSchema>;
