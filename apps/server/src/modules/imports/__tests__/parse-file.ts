import { parseImportFile } from "../parsing/parse-import-file";

export function parseFile(content, options = {}, kind = "materials") {
  return parseImportFile({ bytes: Buffer.from(content), kind, options, excerptSeparator: " · " });
}

/** Resolves with each row's values, or with its error codes when it has errors. */
export async function readRows(content, options = {}, kind = "materials") {
  const { rows } = await parseFile(content, options, kind);
  return rows.map(({ values, errors }) =>
    errors.length > 0 ? errors.map(({ code }) => code) : values,
  );
}
