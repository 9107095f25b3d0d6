import type { Sport } from "@chalkline/core/games/sports";

declare module "../../platform/database/topics" {
  interface Topics {
    /** A sport's season lines, team totals and leaders. */
    stats: `stats:${Sport}`;
  }
}
