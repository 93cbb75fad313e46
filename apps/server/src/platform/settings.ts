import { z } from "zod";

import { StartupError } from "./startup-error";

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
    DATABASE_POOL_SIZE: createIntegerSetting(2, 500).default(16),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: "must be an smtp:// or smtps:// URL",
    }),
    MAIL_FROM: z
      .string()
      .regex(
        /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/,
        "must be an email address, or Name <address>",
      ),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: "must be an http:// or https:// URL", abort: true })
      .refine((url) => new URL(url).pathname === "/", "must not have a path")
      .transform((url) => new URL(url).origin),
    APP_SECRET: z.string().min(32, "must have at least 32 characters"),
    FILES_DIR: z.string().optional(),
    S3_ENDPOINT: z
      .url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" })
      .optional(),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default("us-east-1"),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_FORCE_PATH_STYLE: z.stringbool("must be true or false").default(true),
    ALLOW_SIGN_UP: z.stringbool("must be true or false").default(true),
    HOST: z.string().default("127.0.0.1"),
    PORT: createIntegerSetting(0, 65_535).default(3000),
    TRUSTED_PROXIES: z
      .string()
      .transform(splitList)
      .pipe(
        z.array(
          z.union(
            [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
            "must be a comma-separated list of IP addresses or CIDR ranges",
          ),
        ),
      )
      .optional(),
    IOS_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, "must be <team id>.<bundle identifier>")
      .optional(),
    ANDROID_PACKAGE_NAME: z
      .string()
      .regex(/^\w+(\.\w+)+$/, "must be an Android package name")
      .default("com.ridgeboard.app"),
    ANDROID_CERT_FINGERPRINTS: z
      .string()
      .toUpperCase()
      .transform(splitList)
      .pipe(
        z.array(
          z
            .string()
            .regex(
              /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
              "must be a comma-separated list of SHA-256 fingerprints",
            ),
        ),
      )
      .optional(),
    LOG_LEVEL: z
      .enum(
        ["silent", "error", "warn", "info", "debug"],
        "must be silent, error, warn, info or debug",
      )
      .default("info"),
  })
  .refine((settings) => settings.FILES_DIR ?? settings.S3_ENDPOINT ?? settings.S3_BUCKET, {
    path: ["FILES_DIR"],
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Throws a StartupError that names the first missing or malformed setting, never its value. */
export function readSettings(environment: Readonly<Record<string, string | undefined>>): Settings {
  const definedValues = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => Boolean(value)),
  );
  const result = settingsSchema.safeParse(definedValues);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const settingName = String(issue?.path[0]);
  const problem = settingName in definedValues ? issue?.message : "is required";
  throw new StartupError(`${settingName} ${problem}`);
}

function splitList(list: string): string[] {
  return list.split(",").map((entry) => entry.trim());
}

function createIntegerSetting(min: number, max: number): z.ZodCoercedNumber {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}
