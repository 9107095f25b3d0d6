import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { hashAddress } from "./codeHashes";
import { replaceSessionsWithTombstones } from "./sessionTombstones";
import type { UserRow } from "./tables";

/** Deletes `user`. Foreign keys delete or clear every row that references the user's id. */
export async function deleteAccount(context: ServerContext, user: UserRow): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const { database } = transaction;
    // Sign-in codes and their guesses belong to an address, not to a user.
    const addressHash = hashAddress(context.settings, user.email);
    await database.deleteFrom("wrongGuesses").where("addressHash", "=", addressHash).execute();
    await database
      .deleteFrom("oneTimeCodes")
      .where("addressHash", "=", addressHash)
      .where("purpose", "=", "sign_in")
      .execute();
    const claims = await database
      .deleteFrom("claims")
      .where("userId", "=", user.id)
      .returning("status")
      .execute();
    await replaceSessionsWithTombstones(transaction, user.id);
    await database.deleteFrom("users").where("id", "=", user.id).execute();

    transaction.publish(`user:${user.id}`);
    if (claims.some((claim) => claim.status === "approved")) transaction.publish("verifications");
  });
}
