import { normalizePlayerName } from "@chalkline/core/players/playerName";

import { storeAliases } from "../../catalog/players/playerAliases";
import { setPlayerName } from "../../catalog/players/playerRenames";
import type { WriteTransaction } from "../../platform/database/transaction";
import { lockGameWrites } from "../games/gameWriteLock";
import { loadPlayerPage } from "./playerPages";

/** Gives a player a name that no source changes. The former name still identifies the player. */
export async function renamePlayer(
  transaction: WriteTransaction,
  playerId: string,
  name: string,
): Promise<void> {
  await lockGameWrites(transaction);
  const player = await loadPlayerPage(transaction.database, playerId);
  await storeAliases(transaction.database, playerId, playerId);
  await setPlayerName(transaction, player, {
    name: normalizePlayerName(name),
    nameOrigin: "admin",
  });
}
