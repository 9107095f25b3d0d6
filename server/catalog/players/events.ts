import type { PlayerMerge } from "@chalkline/core/schemas/corrections";

declare module "../../platform/database/events" {
  interface Events {
    /** Player `duplicateId` is about to be deleted. A handler gives its rows to `keptId`. */
    playerMerged: PlayerMerge;
    playersRenamed: { playerIds: string[] };
  }
}
