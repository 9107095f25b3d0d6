import { gameSchema } from "@chalkline/core/schemas/games";

/** The columns of `games` that make up a `Game`. */
export const GAME_COLUMNS = gameSchema.keyof().options;
