import { convertImage } from "./modules/documents/convert-image";

// The entry point of the child process that `prepareImage` starts for a large image.
const uploadPath = process.argv[2];
if (!uploadPath) throw new Error("Usage: image-converter <upload path>");
process.stdout.write(JSON.stringify(await convertImage(uploadPath)));
