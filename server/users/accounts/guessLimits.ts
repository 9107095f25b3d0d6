import dayjs from "dayjs";

import { acquireLocks } from "../../platform/database/locks";
import type { WriteTransaction } from "../../platform/database/transaction";

// docs/accounts.md derives the chance of guessing a code from these values.
const GUESS_WINDOW_HOURS = 7 * 24;
const MAX_WRONG_GUESSES_PER_ADDRESS = 90;
/** Keeps one client from using up an address's limit. */
const MAX_WRONG_GUESSES_PER_CLIENT = 25;

/** One client that tries the sign-in codes of one e-mail address. */
export interface Guesser {
  addressHash: string;
  clientHash: string;
}

/** Wrong guesses made at or before the returned time no longer count. */
export function getGuessCutoff(now: Date): string {
  return dayjs(now).subtract(GUESS_WINDOW_HOURS, "hour").toISOString();
}

/** Locks the address until commit, so that parallel guesses are counted one at a time. */
export async function hasReachedGuessLimit(
  { database, now }: WriteTransaction,
  { addressHash, clientHash }: Guesser,
): Promise<boolean> {
  await acquireLocks(database, [`guesses:${addressHash}`]);
  const guesses = await database
    .selectFrom("wrongGuesses")
    .select("clientHash")
    .where("addressHash", "=", addressHash)
    .where("createdAt", ">", getGuessCutoff(now))
    .execute();
  const clientGuesses = guesses.filter((guess) => guess.clientHash === clientHash);
  return (
    guesses.length >= MAX_WRONG_GUESSES_PER_ADDRESS ||
    clientGuesses.length >= MAX_WRONG_GUESSES_PER_CLIENT
  );
}

export async function recordWrongGuess(
  { database, now }: WriteTransaction,
  guesser: Guesser,
): Promise<void> {
  await database
    .insertInto("wrongGuesses")
    .values({ ...guesser, createdAt: now.toISOString() })
    .execute();
}
