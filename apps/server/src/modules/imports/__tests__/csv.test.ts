import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";

import { parseFile, readRows } from "./parse-file";

const HEADER = "Name,SKU,Unit,Unit price,Quantity\n";
const FELT_LINE = "Felt,004410,roll,1250.50,2.5\n";
const FELT = { name: "Felt", sku: "004410", unit: "roll", unitPrice: "1250.50", quantity: "2.5" };

test.each([
  ["a byte-order mark", `\ufeff${HEADER}${FELT_LINE}`],
  ["semicolons and decimal commas", "Name;SKU;Unit;Price;Qty\r\nFelt;004410;roll;1.250,50 €;2,5"],
  [
    "tabs and other titles",
    "QTY\tItem #\tDescription\tUoM\tCost (USD)\r2.5\t004410\tFelt\troll\t$1,250.5",
  ],
  [
    "Arabic titles and digits",
    "الاسم,رمز الصنف,الوحده,السعر,الكمية\nFelt,٠٠٤٤١٠,roll,١٬٢٥٠٫٥٠ ر.س,٢٫٥",
  ],
  ["a title and empty rows", `Price list; March\nWarehouse:,Main\n\n${HEADER},,,,\n${FELT_LINE}\n`],
  ["a sep= line", "sep=^\nName^SKU^Unit^Price^Qty\nFelt^004410^roll^1250.50^2.5"],
  ["a formula that keeps zeros", `${HEADER}Felt,="004410",roll,1250.50,2.5`],
  ["spaces before quotes", `${HEADER}"Felt", "004410", "roll", 1250.50, 2.5`],
  ["exponents", `${HEADER}Felt,004410,roll,1.2505E+03,2.500E+00`],
  ["a trailing delimiter", `${HEADER}Felt,004410,roll,1250.50,2.5,`],
  [
    "a heading, a repeated header and a total",
    `${HEADER}Underlay,,,,\n${FELT_LINE}${HEADER}Total,,,1250.50,2.5`,
  ],
])("a file with %s reads like the clean one", async (_title, text) => {
  expect(await readRows(text)).toEqual([FELT]);
});

test.each([
  ["Nails,N1,box,12,50,3", "cell_count_mismatch"],
  ["Nails,N1,box,12,50,", "cell_count_mismatch"],
  ["Nails,N1,12.50,3", "cell_count_mismatch"],
  ["SKU,Name,Unit,Quantity,Unit price", "header_changed"],
  ["Nails;N1;box;12.50;3", "required"],
  ["Nails,,box,12.50,3", "required"],
  ["Nails,N1,box,0.004,3", "price_too_precise"],
  ["Nails,N1,box,50¢,3", "invalid_number"],
  ["Nails,N1,box,1,-3", "negative_number"],
  ["#N/A,N1,box,1,3", "formula_error"],
  ["????? ???,N1,box,1,3", "garbled_text"],
  ["Nails,N1,???,1,3", "garbled_text"],
  ["Nails,N1,?²,1,3", "garbled_text"],
  ["??? PVC,N1,box,1,3", "garbled_text"],
  ["Nails,004410,box,1,3", "duplicate_row"],
])("the row %s is reported as %s", async (line, code) => {
  expect(await readRows(HEADER + FELT_LINE + line)).toEqual([FELT, [code]]);
});

test("a name that ends in a question mark is kept", async () => {
  const rows = await readRows(`${HEADER}Grey tarp??,T1,roll,9,1`);
  expect(rows).toMatchObject([{ name: "Grey tarp??" }]);
});

test("an item named Total is an item", async () => {
  expect(await readRows(`${HEADER}Total,T1,can,9,1`)).toMatchObject([{ name: "Total" }]);
});

test("a tool without a serial is an error, not a heading", async () => {
  const [drill] = await readRows("Name,Serial\nDrill,\nSaw,S1", {}, "equipment");
  expect(drill).toEqual(["required"]);
});

test.each([
  ["$5", "€5"],
  ["5 USD", "5 EUR"],
  ["450 ج.م", "$12"],
])("a price of %s makes %s an error", async (firstPrice, secondPrice) => {
  const [, nails] = await readRows(`SKU,Price\nFelt,${firstPrice}\nNails,${secondPrice}`);
  expect(nails).toEqual(["mixed_currencies"]);
});

test.each([
  ["1.200,- €", "1200.00"],
  [" $-   ", "0.00"],
  [" -   € ", "0.00"],
  ["450 L.E.", "450.00"],
  ["450 جنيه مصري", "450.00"],
  ["450 ج", "450.00"],
  ["ج.م.\u200f 1,250.00", "1250.00"],
])("the price %j is %s", async (text, unitPrice) => {
  expect(await readRows(`SKU;Price\nF1;${text}`)).toEqual([{ sku: "F1", unitPrice }]);
});

test("a dash without a currency is not read as a price of zero", async () => {
  expect(await readRows("SKU,Price\nF1,-")).toEqual([["invalid_number"]]);
});

test.each(["Price (per 100)", "Price (€/1.000)", "السعر (لكل ١٠٠)"])(
  "the column %s is not the unit price",
  async (title) => {
    expect(await readRows(`SKU;Name;${title}\nN1;Nails;9`)).toEqual([{ sku: "N1", name: "Nails" }]);
  },
);

test.each(["Price (03/2027)", "Price (incl. tax 14%)", "Price (€/m²)"])(
  "the column %s is the unit price",
  async (title) => {
    expect(await readRows(`SKU;${title}\nN1;9`)).toEqual([{ sku: "N1", unitPrice: "9.00" }]);
  },
);

test("an unclosed quote is refused with its row", async () => {
  await expect(parseFile(`${HEADER}"Nails,N1,box,1,3\n${FELT_LINE}`)).rejects.toMatchObject({
    code: "unbalanced_quote",
    values: { row: 2 },
  });
});

describe("1,250", () => {
  test("raises a question with both readings when the file has no evidence", async () => {
    const { rows } = await parseFile("SKU;Price\nA;1,250\nB;7");
    expect(rows[0].errors).toMatchObject([
      {
        code: "decimal_mark_required",
        value: "1,250",
        values: { withPoint: "1250", withComma: "1.25" },
      },
    ]);
  });

  test.each([
    ["B;7.5", {}, { unitPrice: "1250.00" }],
    ["B;7,5", {}, { unitPrice: "1.25" }],
    ["B;7", { decimalMark: "," }, { unitPrice: "1.25" }],
    ["B;7.5\nC;7,5", {}, ["decimal_mark_required"]],
  ])("beside %j with the options %j gives %j", async (lines, options, expected) => {
    const [row] = await readRows(`SKU;Price\nA;1,250\n${lines}`, options);
    expect(row).toMatchObject(expected);
  });
});

describe.each([
  ["windows-1252", Buffer.from("Name,SKU\n3\x94 m\xb2 \x80,A", "latin1"), "3” m² €"],
  ["windows-1256", Buffer.from("Name,SKU\n\xda\xd2\xe1,A", "latin1"), "عزل"],
  ["utf-16", Buffer.from("\ufeffName\tSKU\nعزل\tA", "utf16le"), "عزل"],
])("%s text", (encoding, bytes, name) => {
  test("raises the encoding question", async () => {
    expect((await parseFile(bytes)).questions).toEqual([{ code: "encoding_required" }]);
  });

  test("is read once the encoding is chosen", async () => {
    expect(await readRows(bytes, { encoding })).toEqual([{ name, sku: "A" }]);
  });
});

test("two equally likely price columns raise a question", async () => {
  const { questions } = await parseFile("SKU,Price,Cost\nA,5,4");
  expect(questions).toEqual([{ code: "column_ambiguous", field: "unitPrice" }]);
});

test("columns can be assigned in a file without a header", async () => {
  const rows = await readRows("A,Felt", { hasHeader: false, columns: "sku:0,name:1" });
  expect(rows).toEqual([{ sku: "A", name: "Felt" }]);
});

test("any dialect gives the written values or a question, never other values", async () => {
  const itemArbitrary = fc.record({
    name: fc.stringMatching(/^[a-zع][a-zع ,;"|]{0,12}[a-z"]$/),
    cents: fc.nat(999_999_999),
    thousandths: fc.oneof(
      fc.nat(9_999),
      fc.nat(9_999).map((whole) => whole * 1000),
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(itemArbitrary, { minLength: 1, maxLength: 4 }),
      fc.constantFrom(",", ";", "\t"),
      fc.constantFrom("\n", "\r\n", "\r"),
      fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN", "ar-EG"),
      async (items, delimiter, newline, locale) => {
        const { format } = new Intl.NumberFormat(locale);
        const data = items.map((item, index) => [
          item.name,
          `00${index}`,
          format(item.cents / 100),
          format(item.thousandths / 1000),
        ]);
        const rows = await readRows(
          Papa.unparse([["Name", "SKU", "Price", "Qty"], ...data], { delimiter, newline }),
        );

        expect(rows).toHaveLength(items.length);
        for (const [index, { name, cents, thousandths }] of items.entries()) {
          const unitPrice = (cents / 100).toFixed(2);
          const expected = {
            name,
            sku: `00${index}`,
            unitPrice,
            quantity: `${thousandths / 1000}`,
          };
          const isAmbiguous = data[index].some((text) => /^[1-9]\d{0,2}[.,]\d{3}$/.test(text));
          expect(rows[index]).toBeOneOf(
            isAmbiguous
              ? [expected, expect.arrayContaining(["decimal_mark_required"])]
              : [expected],
          );
        }
      },
    ),
  );
});
