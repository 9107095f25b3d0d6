import type { PlayerMerge } from "@chalkline/core/schemas/playerAdmin";

declare module "../../platform/database/events" {
  interface Events {
    /** Player `duplicateId` is about to be deleted. A handler gives its rows to `keptId`. */
    playerMerged: PlayerMerge;
    /** Player `duplicateId` exists again. A handler gives back what it moved on `playerMerged`. */
    playerUnmerged: PlayerMerge;
    /** Players joined these rosters. */
    rosterEntriesAdded: { teamId: string; season: number }[];
    playersRenamed: { playerIds: string[] };
  }
}
