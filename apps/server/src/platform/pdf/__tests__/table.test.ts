import { Page } from "@react-pdf/renderer";
import { readPdfText } from "@ridgeboard/test/support/read-pdf";
import { createElement } from "react";
import { expect, test } from "vitest";

import { renderPdf } from "../render-pdf";
import { Table } from "../table";

test("a table taller than 32,768 points keeps every row", async () => {
  const items = Array(1800).fill("Nail");
  const columns = [{ title: "Material", flex: 1, getText: (item) => item }];
  const table = createElement(Table, { columns, items });
  const page = createElement(Page, { layout: ({ children }) => children }, table);
  const text = await readPdfText(await renderPdf({ title: "Table", locale: "en" }, page));
  expect(text.match(/Nail/g).length).toBe(items.length);
});
