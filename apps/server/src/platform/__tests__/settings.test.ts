import { expect, test } from "vitest";

import { readSettings } from "../settings";

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgres://127.0.0.1/ridgeboard",
  SMTP_URL: "smtp://127.0.0.1:1025",
  MAIL_FROM: "Ridgeboard <no-reply@roofing.test>",
  PUBLIC_URL: "https://jobs.roofing.test/",
  APP_SECRET: "s".repeat(32),
  FILES_DIR: "files",
};

test("listens on the loopback interface by default", () => {
  expect(readSettings(VALID_ENVIRONMENT)).toMatchObject({ HOST: "127.0.0.1", PORT: 3000 });
});

test("drops the trailing slash of PUBLIC_URL", () => {
  expect(readSettings(VALID_ENVIRONMENT).PUBLIC_URL).toBe("https://jobs.roofing.test");
});

test.each(Object.keys(VALID_ENVIRONMENT))("names a missing %s", (settingName) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [settingName]: "" })).toThrow(
    `${settingName} is required`,
  );
});

test.each([
  ["DATABASE_URL", "mysql://127.0.0.1/ridgeboard"],
  ["SMTP_URL", "mail.roofing.test"],
  ["MAIL_FROM", "Ridgeboard"],
  ["PUBLIC_URL", "jobs.roofing.test"],
  ["APP_SECRET", "short"],
  ["PORT", "http"],
  ["TRUSTED_PROXIES", "proxy"],
])("names a malformed %s", (settingName, value) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [settingName]: value })).toThrow(
    `${settingName} must`,
  );
});
