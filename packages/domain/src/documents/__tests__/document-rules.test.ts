import fc from "fast-check";
import { expect, test } from "vitest";

import { documentRoutes } from "../document-routes";
import { normalizeDocumentName } from "../document-rules";

test.each([
  ["مخطط السطح.pdf", "مخطط السطح.pdf"],
  ["fac\u0327ade.pdf", "façade.pdf"],
  ["plan\u202Efdp.exe", "planfdp.exe"],
  [" \0 ", "document"],
  [`${"a".repeat(254)}🏠`, "a".repeat(254)],
])("normalizes the file name %j", (fileName, expectedName) => {
  expect(normalizeDocumentName(fileName)).toBe(expectedName);
});

test("the upload route accepts every normalized name", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 300, size: "max" }), (fileName) => {
      const name = normalizeDocumentName(fileName);
      expect(documentRoutes.uploadDocument.query.parse({ name }).name).toBe(name);
    }),
  );
});
