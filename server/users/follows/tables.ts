import type { Generated } from "kysely";

declare module "../../platform/database/schema" {
  interface Schema {
    follows: {
      userId: string;
      targetType: "team" | "player";
      targetId: string;
      revision: Generated<string>;
      createdAt: Generated<string>;
    };
  }
}
