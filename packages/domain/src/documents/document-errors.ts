import type { ErrorDefinitions } from "../errors/error-definition";

export const documentErrors = {
  empty_file: { status: 400, message: "The uploaded file has 0 bytes" },
  incomplete_upload: { status: 400, message: "The multipart body is truncated or malformed" },
  invalid_file_url: { status: 403, message: "The URL's signature is invalid or has expired" },
  document_in_use: { status: 409, message: "A QC record refers to the document" },
  file_too_large: { status: 413, message: "The file is larger than `maxMegabytes` MiB" },
  image_too_large: { status: 413, message: "The image has more than `maxMegapixels` megapixels" },
  unsupported_file_type: { status: 415, message: "The file is not a PDF, JPEG or PNG" },
  unreadable_image: { status: 415, message: "The image cannot be decoded" },
  range_not_satisfiable: { status: 416, message: "The Range header is outside the file" },
} satisfies ErrorDefinitions;
