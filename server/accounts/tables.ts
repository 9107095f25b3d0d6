import type { Generated, Selectable } from "kysely";

export interface AccountsTables {
  users: {
    id: Generated<string>;
    email: string;
    role: Generated<"fan" | "admin">;
    theme: Generated<"system" | "light" | "dark" | "cream">;
    createdAt: Generated<string>;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: string };
}

export type UserRow = Selectable<AccountsTables["users"]>;
