/**
 * Marks a cached response that the server sent because it could not reach its database. The value
 * is the number of seconds since the response was last known to be current.
 */
export const STALE_SECONDS_HEADER = "x-stale-seconds";
