import type { Game } from "@chalkline/core/schemas/games";

declare module "../../platform/database/events" {
  interface Events {
    /** Inference changed these games' stage or site. Their rows are locked. */
    gamesRelabeled: Pick<
      Game,
      "id" | "sport" | "season" | "date" | "homeId" | "awayId" | "status"
    >[];
  }
}
