import type { Game } from "@chalkline/core/schemas/games";

type Pregame = Pick<Game, "series" | "pregame">;

declare module "../../platform/database/events" {
  interface Events {
    /** Inference changed these games' stage, site or stakes. Their rows are locked. */
    gamesRelabeled: Pick<
      Game,
      "id" | "sport" | "season" | "date" | "homeId" | "awayId" | "status"
    >[];
    /** Inferred columns of these finals were rewritten, perhaps `series` and `pregame` among them. */
    finalsRestructured: { id: string; previous: Pregame; current: Pregame }[];
  }
}
