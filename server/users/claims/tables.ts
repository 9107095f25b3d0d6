import type { Generated } from "kysely";

declare module "../../platform/database/schema" {
  interface Schema {
    claims: {
      id: Generated<string>;
      userId: string;
      playerId: string;
      schoolEmail: string;
      status: "code_sent" | "pending" | "approved" | "rejected";
      reason: string | null;
      updatedAt: string;
    };
  }
}
