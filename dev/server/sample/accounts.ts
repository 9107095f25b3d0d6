import type { DataContext } from "../../../server/platform/context";
import {
  runTransaction,
  type WriteTransaction,
} from "../../../server/platform/database/transaction";
import { addFollow } from "../../../server/users/follows/changeFollows";

export const SAMPLE_EMAILS = {
  fan: "fan@example.com",
  athlete: "athlete@example.com",
  verifiedAthlete: "verified@example.com",
  admin: "admin@example.com",
};

const FOLLOWED_TEAM_IDS = ["baseball-lsu", "baseball-north-carolina", "softball-texas"];

/** Returns the new user's id, or `undefined` if `email` already has an account. */
async function createUser(
  { database }: WriteTransaction,
  email: string,
  role: "fan" | "admin" = "fan",
): Promise<string | undefined> {
  const user = await database
    .insertInto("users")
    .values({ email, role })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  return user?.id;
}

/** Creates a user with a claim on an unclaimed player of `teamId`, and returns the player's id. */
async function createAthlete(
  transaction: WriteTransaction,
  { email, teamId, status }: { email: string; teamId: string; status: "pending" | "approved" },
): Promise<string | undefined> {
  const { database, now } = transaction;
  const userId = await createUser(transaction, email);
  const player = await database
    .selectFrom("rosterEntries")
    .innerJoin("teams", "teams.id", "rosterEntries.teamId")
    .select(["playerId", "eduDomain"])
    .where("teamId", "=", teamId)
    .where("playerId", "not in", database.selectFrom("claims").select("playerId"))
    .orderBy("season", "desc")
    // The senior with the most box score lines has the most to show.
    .orderBy("classYear", "desc")
    .orderBy(
      (builder) =>
        builder
          .selectFrom("boxLines")
          .select(builder.fn.countAll().as("lineCount"))
          .whereRef("boxLines.playerId", "=", "rosterEntries.playerId"),
      "desc",
    )
    .orderBy("playerId")
    .executeTakeFirst();
  if (!userId || !player) return undefined;

  const { playerId, eduDomain } = player;
  const schoolEmail = `sample.athlete@${eduDomain ?? "example.edu"}`;
  await database
    .insertInto("claims")
    .values({ userId, playerId, schoolEmail, status, updatedAt: now.toISOString() })
    .execute();
  return playerId;
}

/** Creates each sample account that is missing. An existing one keeps its follows and claim. */
export async function seedAccounts(context: DataContext): Promise<void> {
  await runTransaction(context, async (transaction) => {
    await createUser(transaction, SAMPLE_EMAILS.admin, "admin");
    await createAthlete(transaction, {
      email: SAMPLE_EMAILS.athlete,
      teamId: "softball-texas",
      status: "pending",
    });
    const verifiedPlayerId = await createAthlete(transaction, {
      email: SAMPLE_EMAILS.verifiedAthlete,
      teamId: "baseball-lsu",
      status: "approved",
    });

    const fanId = await createUser(transaction, SAMPLE_EMAILS.fan);
    if (!fanId) return;
    for (const targetId of FOLLOWED_TEAM_IDS) {
      await addFollow(transaction, fanId, { targetType: "team", targetId });
    }
    if (verifiedPlayerId) {
      await addFollow(transaction, fanId, { targetType: "player", targetId: verifiedPlayerId });
    }
  });
}
