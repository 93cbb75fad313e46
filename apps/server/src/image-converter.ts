import {
  convertImage,
  DECODE_ERROR_EXIT_CODE,
  isDecodeError,
} from "./modules/documents/convert-image";

// The entry point of the child process that `prepareImage` starts for a large image.
const uploadPath = process.argv[2];
if (!uploadPath) throw new Error("Usage: image-converter <upload path>");
try {
  process.stdout.write(JSON.stringify(await convertImage(uploadPath)));
} catch (error) {
  if (!isDecodeError(error)) throw error;
  process.exitCode = DECODE_ERROR_EXIT_CODE;
}
