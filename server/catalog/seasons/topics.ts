import type { Sport } from "@chalkline/core/games/sports";

declare module "../../platform/database/topics" {
  interface Topics {
    /** A sport's seasons and set of games: one was added, or its date, teams or status changed. */
    schedule: `schedule:${Sport}`;
    /** A sport's standings, head-to-head records and power index. */
    results: `results:${Sport}`;
    polls: `polls:${Sport}`;
  }
}
