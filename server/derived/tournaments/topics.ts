import type { Sport } from "@chalkline/core/games/sports";

declare module "../../platform/database/topics" {
  interface Topics {
    bracket: `bracket:${Sport}`;
  }
}
