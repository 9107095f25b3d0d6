import type { Sport } from "@chalkline/core/games/sports";

/** Names a set of stored data. Writers publish the topics they change, and readers subscribe. */
export type Topic =
  /** Reaches every subscriber. For bulk writes, such as an import or a merge. */
  | "all"
  /** The games of one sport on one date. */
  | `scoreboard:${Sport}:${string}`
  /** One game, with its box score, plays and recap. */
  | `game:${string}`
  /** A sport's seasons and set of games: one was added, or its date, teams or status changed. */
  | `schedule:${Sport}`
  /** One team's games or roster. */
  | `team:${string}`
  /** One player's profile or box lines. */
  | `player:${string}`
  /** Which players are verified. */
  | "verifications"
  /** A sport's teams, logos and conference memberships. */
  | `directory:${Sport}`
  /** A sport's standings, head-to-head records and power index. */
  | `results:${Sport}`
  | `polls:${Sport}`
  | `bracket:${Sport}`
  | "news"
  /** One user's account, follows, claim or messages. */
  | `user:${string}`
  /** News for everyone who follows the team with this id. */
  | `followers:${string}`
  /** Work was added to the named queue. */
  | `queue:${string}`;
