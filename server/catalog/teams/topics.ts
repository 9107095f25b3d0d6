import type { Sport } from "@chalkline/core/games/sports";

declare module "../../platform/database/topics" {
  interface Topics {
    /** One team's games or roster. */
    team: `team:${string}`;
    /** A sport's teams, logos and conference memberships. */
    directory: `directory:${Sport}`;
  }
}
