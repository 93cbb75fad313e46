import { fileURLToPath } from "node:url";

import { ESLint } from "eslint";
import { expect, test } from "vitest";

const RULE_IDS = ["i18next/no-literal-string", "no-restricted-syntax"];
const SCREEN_PATH = "apps/mobile/src/features/jobs/example-screen.tsx";
const CONTROLLER_PATH = "apps/mobile/src/features/jobs/use-example-controller.ts";

const eslint = new ESLint({
  cwd: fileURLToPath(new URL("../..", import.meta.url)),
  ruleFilter: ({ ruleId }) => RULE_IDS.includes(ruleId),
});

async function lintExpression(expression, filePath = SCREEN_PATH) {
  const [result] = await eslint.lintText(`export const example = ${expression};`, { filePath });
  return result.messages.map(({ message }) => message).join("\n");
}

test.each([
  "<Text>Save</Text>",
  "<Text>SKU</Text>",
  "<Text>حفظ</Text>",
  '<Text>{"Save"}</Text>',
  '<Text>{isSaved ? "Saved" : null}</Text>',
  "<Text>{`${count} items`}</Text>",
  '<Button label="Save" />',
  '<Button label="حفظ" />',
  '<Button label={name ?? "Unnamed"} />',
  "<Button aria-label={`Remove ${name}`} />",
  '<Screen options={{ title: "Jobs" }} />',
])("reports the literal string in %s", async (expression) => {
  expect(await lintExpression(expression)).toContain("literal string");
});

test("reports a literal string in a file without JSX", async () => {
  const messages = await lintExpression('toast.show({ message: "Saved" })', CONTROLLER_PATH);
  expect(messages).toContain("literal string");
});

test.each([
  '<View className="ml-2" />',
  '<View className="gap-2 web:pr-4" />',
  '<View className="absolute -right-px" />',
  '<View className="rounded-tl-lg" />',
  "<View className={`border-l ${className}`} />",
  '<Text className="text-left" />',
  '<Text style={{ textAlign: "right" }} />',
  '<TextInput textAlign="left" />',
  "<View style={{ left: 0 }} />",
  "<View style={{ marginRight: 8 }} />",
])("reports the physical direction in %s", async (expression) => {
  expect(await lintExpression(expression)).toContain("instead of left and right");
});

test("reports a physical direction in a file without JSX", async () => {
  const messages = await lintExpression('{ row: "pl-4" }', CONTROLLER_PATH);
  expect(messages).toContain("instead of left and right");
});

test.each([
  '<View className="shrink grow basis-36" />',
  "<View className={`grow gap-2 shrink ${basisClass}`} />",
])("reports the row that would not wrap on phones in %s", async (expression) => {
  expect(await lintExpression(expression)).toContain("instead of shrink");
});

test.each([
  '<View className="max-w-full grow basis-36 shrink-0" />',
  '<Button label={t("common.actions.save")} icon="chevron-right" />',
  '<Text>{status === "qc" ? t(`jobs.statuses.${status}`) : null}</Text>',
  '<View className="ms-2 start-0 rounded-lg border-s text-center" style={{ end: 0 }} />',
])("accepts %s", async (expression) => {
  expect(await lintExpression(expression)).toBe("");
});
