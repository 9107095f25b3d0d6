import type { Sport } from "@chalkline/core/games/sports";

declare module "../../platform/database/topics" {
  interface Topics {
    /** A game of the sport was added, or changed its date, teams or status. A first pitch is exempt. */
    schedule: `schedule:${Sport}`;
    /** A sport's standings, head-to-head records and power index. */
    results: `results:${Sport}`;
    polls: `polls:${Sport}`;
  }
}
