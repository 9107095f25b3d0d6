import type { Generated } from "kysely";

export interface FollowsTables {
  follows: {
    userId: string;
    targetType: "team" | "player";
    targetId: string;
    createdAt: Generated<string>;
  };
}
