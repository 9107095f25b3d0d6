import { z } from "zod";

import { BACKUP_CODE_LENGTH, THEME_PREFERENCES } from "../accounts/accountRules";

const EMAIL_MESSAGE = "Enter a valid email address.";
const CODE_MESSAGE = "Enter the 6-digit code.";

/** Trims and lower-cases the address, so that addresses compare without case. */
export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const oneTimeCodeSchema = z
  .string(CODE_MESSAGE)
  .trim()
  .regex(/^\d{6}$/, CODE_MESSAGE);

/** Ignores case, spaces and hyphens. */
export const backupCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, "").toUpperCase())
  .regex(
    new RegExp(`^[A-Z]{${BACKUP_CODE_LENGTH}}$`),
    `Enter the ${BACKUP_CODE_LENGTH} letters of the backup code.`,
  );

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(["fan", "admin"]),
  theme: z.enum(THEME_PREFERENCES),
  pushToken: z.string().nullable().describe("The push token of the requesting device."),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

/** `POST /auth/code` */
export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeSentSchema = z.object({ expiresInSeconds: z.int(), resendAfterSeconds: z.int() });
export type CodeSent = z.infer<typeof codeSentSchema>;

/** `POST /auth/verify` */
export const signInRequestSchema = z.object({
  email: emailSchema,
  code: z
    .union([oneTimeCodeSchema, backupCodeSchema], CODE_MESSAGE)
    .describe("The mail's six-digit code, or its backup code."),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `GET /me` and `PATCH /me` */
export const accountSchema = z.object({ user: userSchema });
export type Account = z.infer<typeof accountSchema>;

export const accountChangesSchema = userSchema.pick({ theme: true });
export type AccountChanges = z.infer<typeof accountChangesSchema>;
