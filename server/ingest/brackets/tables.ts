import type { BracketOpener } from "@chalkline/core/schemas/bracket";
import type { Sport } from "@chalkline/core/games/sports";

declare module "../../platform/database/schema" {
  interface Schema {
    bracketOpeners: BracketOpener & { sport: Sport; season: number; slot: number };
  }
}
