import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { SAMPLE_PASSWORD } from "@ridgeboard/dev/sample/seed-people";
import { expect, test } from "vitest";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** Written by `npm run build` and `npm run build:native`. */
const OUTPUT_DIRECTORIES = {
  server: "apps/server/dist",
  web: "apps/mobile/dist",
  iOS: "apps/mobile/.expo/native/_expo/static/js/ios",
  Android: "apps/mobile/.expo/native/_expo/static/js/android",
};

/** Every build contains it, which proves that the search reads real code. */
const PRODUCT_MARKER = "/auth/verify";
const STAND_IN_MARKERS = [
  SAMPLE_PASSWORD,
  "@summitpeak.test",
  "@roofing.test",
  "@ridgeboard.test",
  "createLocalPushGateway",
  "createFakeServer",
  "maildev",
];
const STAND_IN_SOURCE = /(^|\/)(dev|test|bench|__tests__)\//;

async function readOutputFiles(buildName, extension) {
  const directory = path.join(ROOT_DIRECTORY, OUTPUT_DIRECTORIES[buildName]);
  const fileNames = await readdir(directory, { recursive: true });
  return Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith(extension))
      .map((fileName) => readFile(path.join(directory, fileName), "utf8")),
  );
}

test.each(Object.keys(OUTPUT_DIRECTORIES))(
  "the %s build holds no stand-in or test login",
  async (buildName) => {
    const code = (await readOutputFiles(buildName, ".js")).join("\n");

    const foundMarkers = [PRODUCT_MARKER, ...STAND_IN_MARKERS].filter((marker) =>
      code.includes(marker),
    );

    expect(foundMarkers).toEqual([PRODUCT_MARKER]);
  },
);

// The web build is served to the public, so it has no source maps.
test.each(["server", "iOS", "Android"])(
  "the %s build has no module from a development or test directory",
  async (buildName) => {
    const projectSources = (await readOutputFiles(buildName, ".map"))
      .flatMap((sourceMap) => JSON.parse(sourceMap).sources)
      .filter((source) => !/node_modules\/(?!@ridgeboard)/.test(source));

    expect(projectSources).toContainEqual(expect.stringContaining("domain/src/"));
    expect(projectSources.filter((source) => STAND_IN_SOURCE.test(source))).toEqual([]);
  },
);

test.each(["iOS", "Android"])(
  "the %s build never calls toSorted, which Hermes lacks",
  async (buildName) => {
    const code = (await readOutputFiles(buildName, ".js")).join("\n");

    expect(code.includes(".toSorted(")).toBe(false);
  },
);
