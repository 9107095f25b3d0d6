import isEmail from "validator/lib/isEmail.js";
import { z } from "zod";

import { oneTimeCodeSchema } from "./accounts";
import { idSchema } from "./common";
import { pageQuerySchema, pageSchema } from "./editorial";

export const CLAIM_CODE_LIFETIME_MINUTES = 15;

const MAX_REASON_LENGTH = 500;

const SCHOOL_EMAIL_MESSAGE = "Enter your school email address, ending in .edu.";

const schoolEmailSchema = z
  .string(SCHOOL_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .refine(
    // A quoted local part can hide a second address, to which a mail server might deliver instead.
    (address) =>
      isEmail(address, { allow_utf8_local_part: false, blacklisted_chars: '"' }) &&
      address.endsWith(".edu"),
    SCHOOL_EMAIL_MESSAGE,
  );

/** `POST /claims`. Posting again replaces the address and sends a new code. */
export const claimRequestSchema = z.object({ playerId: idSchema, schoolEmail: schoolEmailSchema });
export type ClaimRequest = z.infer<typeof claimRequestSchema>;

export const claimCodeSchema = z.object({ code: oneTimeCodeSchema });

export const claimReasonSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, "Give the athlete a reason.")
    .max(MAX_REASON_LENGTH, `Keep the reason to ${MAX_REASON_LENGTH} characters.`),
});
export type ClaimReason = z.infer<typeof claimReasonSchema>;

const claimStatusSchema = z.enum(["code_sent", "pending", "approved", "rejected"]);

/** A claim as its owner sees it. A revoked claim is a rejected one. */
export const claimSchema = z.object({
  id: z.string(),
  playerId: z.string(),
  playerName: z.string(),
  schoolEmail: z.string(),
  status: claimStatusSchema,
  reason: z.string().nullable(),
  updatedAt: z.string(),
});
export type Claim = z.infer<typeof claimSchema>;

export const claimResponseSchema = z.object({ claim: claimSchema.nullable() });
export type ClaimResponse = z.infer<typeof claimResponseSchema>;

const reviewedClaimSchema = claimSchema.extend({
  accountEmail: z.string(),
  teamId: z.string().nullable(),
  teamName: z.string().nullable(),
  schoolDomain: z.string().nullable(),
  matchesSchoolDomain: z.boolean(),
});
export type ReviewedClaim = z.infer<typeof reviewedClaimSchema>;

export const claimQueueQuerySchema = pageQuerySchema.extend({
  status: claimStatusSchema.exclude(["code_sent"]).default("pending"),
});
export type ClaimQueueQuery = z.infer<typeof claimQueueQuerySchema>;

/** `GET /admin/claims` */
export const claimQueueSchema = pageSchema.extend({ claims: z.array(reviewedClaimSchema) });
export type ClaimQueue = z.infer<typeof claimQueueSchema>;
