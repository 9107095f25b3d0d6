import { createHmac } from "node:crypto";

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
