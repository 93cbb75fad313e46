import { readdirSync } from "node:fs";
import { sep } from "node:path";

import { expect, test } from "@playwright/test";

import { SCREEN_GROUPS } from "./screen-table";

const ROUTES_DIRECTORY = new URL("../../apps/mobile/app", import.meta.url);

test("the table of screens covers every route file", () => {
  const routePatterns = readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file.replaceAll(sep, "/")}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ""))
    .map((path) => getRoutePattern(path || "/"));
  const coveredPatterns = SCREEN_GROUPS.flatMap(({ screens }) =>
    screens.map(({ path }) => getRoutePattern(path)),
  );

  expect(routePatterns).toContain("/jobs/*");
  expect(routePatterns.filter((pattern) => !coveredPatterns.includes(pattern))).toEqual([]);
});

function getRoutePattern(path) {
  return path.split("?")[0].replace(/\[\w+\]/g, "*");
}
