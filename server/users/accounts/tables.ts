import type { Generated, Selectable } from "kysely";

import type { ThemePreference } from "@chalkline/core/accounts/accountRules";

import type { Schema } from "../../platform/database/schema";

export type CodePurpose = "sign_in" | "claim";

declare module "../../platform/database/schema" {
  interface Schema {
    users: {
      id: Generated<string>;
      email: string;
      role: Generated<"fan" | "admin">;
      theme: Generated<ThemePreference>;
      createdAt: Generated<string>;
    };
    /** One row per signed-in device. */
    sessions: { tokenHash: string; userId: string; lastUsedAt: string };
    /** The sessions of deleted accounts. `digest` is a hash of the session's `tokenHash`. */
    sessionTombstones: { digest: string; createdAt: string };
    /** One row per wrong six-digit sign-in code that was compared. */
    wrongGuesses: { addressHash: string; clientHash: string; createdAt: string };
    /** One row per mail. Rows outlive their codes, because the hourly limit counts them. */
    oneTimeCodes: {
      id: Generated<number>;
      addressHash: string;
      purpose: CodePurpose;
      userId: string | null;
      codeHash: string;
      /** Null for a claim code. */
      backupCodeHash: string | null;
      /** The mailbox of which the address is an alias, or null if it is no alias. */
      mailboxHash: string | null;
      status: "sending" | "sent" | "used";
      wrongAttempts: Generated<number>;
      createdAt: string;
      expiresAt: string;
    };
  }
}

export type UserRow = Selectable<Schema["users"]>;
