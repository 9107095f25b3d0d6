import type { Sport } from "@chalkline/core/games/sports";

declare module "../../platform/database/topics" {
  interface Topics {
    /** The games of one sport on one date. */
    scoreboard: `scoreboard:${Sport}:${string}`;
    /** One game, with its box score, plays and recap. */
    game: `game:${string}`;
  }
}
