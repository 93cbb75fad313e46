import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../dist");
const COMPRESSIBLE_FILE = /\.(js|css|ttf)$/;
/** Quality 11 takes twice as long to save under 2%. */
const BROTLI_QUALITY = 10;

const relativePaths = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  relativePaths
    .filter((relativePath) => COMPRESSIBLE_FILE.test(relativePath))
    .map((relativePath) => compressFile(join(OUTPUT_DIRECTORY, relativePath))),
);

/** Writes the `.br` and `.gz` files that the server sends in place of `path`. */
async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } };
  const gzipOptions = { level: constants.Z_BEST_COMPRESSION };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, brotliOptions));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, gzipOptions));
}
