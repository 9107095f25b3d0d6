import type { GameArchive } from "./gameArchives";
import type { GameChange } from "./gameChange";

export interface GameMerge {
  keptId: string;
  removedId: string;
}

declare module "../../platform/database/events" {
  interface Events {
    gamesChanged: GameChange[];
    /** Game `removedId` is about to be deleted. A handler gives its rows to `keptId`. */
    gameMerged: GameMerge;
    /** These games may be deleted and restored. A handler adds the rows that it cannot derive again. */
    archivingGames: GameArchive[];
    /** What players' game logs show of these games changed. */
    gameLogsChanged: { gameIds: string[] };
    /** A player or team of these games was renamed or merged. */
    participantsChanged: { gameIds: string[] };
  }
}
