import type { BracketOpener } from "@chalkline/core/schemas/bracket";
import type { Sport } from "@chalkline/core/games/sports";

export interface BracketTables {
  bracketOpeners: BracketOpener & { sport: Sport; season: number; slot: number };
}
