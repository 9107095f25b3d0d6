import { z } from "zod";

import { StartupError } from "../startupError";

function buildUrlSchema(protocol: RegExp, example: string) {
  const error = `must be a URL such as ${example}`;
  return z.string({ error }).refine((url) => protocol.test(url) && URL.canParse(url), { error });
}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string({ error: "must be a URL such as postgres://user:password@localhost/chalkline" })
    .regex(/^postgres(ql)?:\/\//),
});

export const nationalFeedSettingsSchema = z.object({
  NCAA_API_URL: buildUrlSchema(/^https?:\/\//, "http://localhost:3001"),
  NCAA_API_KEY: z.string().optional(),
  NCAA_API_REQUESTS_PER_SECOND: z.coerce.number().int().min(1).max(1000).default(5),
});
export type NationalFeedSettings = z.infer<typeof nationalFeedSettingsSchema>;

/** The settings of each group are set together, or not at all. */
const SETTING_GROUPS = {
  APNS_: ["APNS_KEY", "APNS_KEY_ID", "APNS_TEAM_ID", "APNS_BUNDLE_ID", "APNS_URL"],
  ANDROID_: ["ANDROID_PACKAGE", "ANDROID_CERT_FINGERPRINTS"],
} as const;

const listSchema = z.string().transform((list) => list.split(/\s*,\s*/));

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, "must list SHA-256 fingerprints, as keytool prints them");

export const serverSettingsSchema = databaseSettingsSchema
  .extend({
    DATABASE_TIMEOUT_SECONDS: z.coerce
      .number({ error: "must be a whole number from 1 to 600" })
      .int()
      .min(1)
      .max(600)
      .default(10),
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number({ error: "must be a port number" }).int().min(0).max(65535).default(3000),
    SMTP_URL: buildUrlSchema(/^smtps?:\/\//, "smtps://user:password@mail.example.com"),
    MAIL_FROM: z.string({ error: "must hold an e-mail address" }).regex(/\S@\S/),
    CODE_SECRET: z.string({ error: "must be 32 characters or more" }).min(32),
    TRUST_PROXY: z
      .union(
        [
          z.stringbool(),
          listSchema.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))),
        ],
        { error: "must be true, false or a list of proxy addresses" },
      )
      .default(false),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
    ...nationalFeedSettingsSchema.partial({ NCAA_API_URL: true }).shape,
    NCAA_BASEBALL_POLL: z.string().default("d1baseballcom-top-25"),
    NCAA_SOFTBALL_POLL: z.string().default("espncom%2Fusa-softball"),
    APNS_KEY: z.string().optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_BUNDLE_ID: z.string().optional(),
    APNS_URL: buildUrlSchema(/^https?:\/\//, "https://api.sandbox.push.apple.com").optional(),
    IOS_APP_ID: z
      .string()
      .regex(
        /^[\dA-Z]{10}\.[\w.-]+$/,
        "must be a team id and a bundle id, such as ABCDE12345.app.chalkline",
      )
      .optional(),
    ANDROID_PACKAGE: z
      .string()
      .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, "must be an application id such as app.chalkline")
      .optional(),
    ANDROID_CERT_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)).optional(),
  })
  .superRefine((settings, context) => {
    for (const [prefix, names] of Object.entries(SETTING_GROUPS)) {
      const missingName = names.find((name) => !settings[name]);
      if (missingName && names.some((name) => settings[name])) {
        const message = `must be set together with the other ${prefix} settings`;
        context.addIssue({ code: "custom", path: [missingName], message });
      }
    }
  });
export type Settings = z.infer<typeof serverSettingsSchema>;

/** Reads settings from `environment`, where an empty value counts as unset. */
export function parseSettings<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const definedEntries = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(definedEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new StartupError(`Invalid settings. ${problems.join("; ")}`);
}
