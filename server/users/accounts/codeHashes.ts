import { createHmac } from "node:crypto";

import { normalizeIP } from "@fastify/rate-limit";
import validator from "validator";

import type { Settings } from "../../platform/settings/settings";
import type { CodePurpose } from "./tables";

/** Whom a one-time code is mailed to, and who may redeem it. */
export interface CodeRecipient {
  purpose: CodePurpose;
  /** As normalized by `emailSchema`. */
  address: string;
  /** The only user who may redeem the code, or `null` for a sign-in code. */
  userId: string | null;
}

function computeKeyedHash(settings: Settings, values: (string | null)[]): string {
  return createHmac("sha256", settings.CODE_SECRET).update(JSON.stringify(values)).digest("hex");
}

export function hashAddress(settings: Settings, address: string): string {
  return computeKeyedHash(settings, [address]);
}

export function hashCode(settings: Settings, recipient: CodeRecipient, code: string): string {
  return computeKeyedHash(settings, [recipient.purpose, recipient.address, recipient.userId, code]);
}

/** Hashes the mailbox behind an alias such as "sam+1@example.com". Returns null for no alias. */
export function hashAliasMailbox(settings: Settings, address: string): string | null {
  // `normalizeEmail` knows the rules of the large providers only, such as Gmail's dots.
  const untaggedAddress = address.replace(/\+[^@]*@/, "@");
  const mailbox = validator.normalizeEmail(untaggedAddress) || untaggedAddress;
  return mailbox === address ? null : computeKeyedHash(settings, ["mailbox", mailbox]);
}

/** Hashes an IPv4 address or IPv6 /64. Including `address` keeps one client's rows unlinkable. */
export function hashClient(settings: Settings, address: string, ipAddress: string): string {
  return computeKeyedHash(settings, ["client", address, normalizeIP(ipAddress)]);
}
