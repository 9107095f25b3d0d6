import type { Sport } from "@chalkline/core/games/sports";

declare module "../../platform/database/topics" {
  interface Topics {
    /** The national and the conference tournaments of one sport. */
    bracket: `bracket:${Sport}`;
  }
}
