import { z } from "zod";

import { idSchema } from "./common";

// The length limits keep the largest push under the APNs limit of 4 KB.
const colorSchema = z.string().regex(/^#[\da-f]{6}$/i);

const teamBadgeSchema = z.object({
  name: z.string().max(120),
  initials: z.string().max(8),
  backgroundColor: colorSchema,
  borderColor: colorSchema,
  textColor: colorSchema,
  logoUri: z
    .string()
    .max(300)
    .regex(/^[\w%./:-]+$/)
    .optional(),
});
export type TeamBadge = z.infer<typeof teamBadgeSchema>;

/** The props that only the device knows, such as its logo files. Every push repeats them. */
const activityAppearanceSchema = z.object({
  away: teamBadgeSchema,
  home: teamBadgeSchema,
  colors: z.object({
    background: colorSchema,
    text: colorSchema,
    secondaryText: colorSchema,
    live: colorSchema,
    accent: colorSchema,
  }),
});
export type ActivityAppearance = z.infer<typeof activityAppearanceSchema>;

/** `DELETE /live-activities` */
export const activityTokenSchema = z.object({
  token: z.string().regex(/^[\da-f]{32,512}$/, "Expected an ActivityKit push token in hexadecimal"),
});

/** `PUT /live-activities` */
export const activityRegistrationSchema = activityTokenSchema.extend({
  gameId: idSchema,
  appearance: activityAppearanceSchema,
});
export type ActivityRegistration = z.infer<typeof activityRegistrationSchema>;

export const registrationResultSchema = z.object({
  isPushEnabled: z
    .boolean()
    .describe("False if the server has no APNs settings and stored nothing."),
});
export type RegistrationResult = z.infer<typeof registrationResultSchema>;
