import { createNotFoundError, HttpError } from "./errors";

/** Throws a 404 if `row` is missing, and a 409 if it has changed since `expectedVersion`. */
export function assertVersion<Row extends { version: number }>(
  subject: string,
  row: Row | undefined,
  expectedVersion: number,
): asserts row is Row {
  if (!row) throw createNotFoundError(subject);
  if (row.version !== expectedVersion) {
    throw new HttpError(409, "edit_conflict", `This ${subject} changed while you were editing it.`);
  }
}
