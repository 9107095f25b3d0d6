/** Where a poll came from, lowest authority first. */
export const POLL_ORIGINS = ["feed", "import", "admin"] as const;
export type PollOrigin = (typeof POLL_ORIGINS)[number];

declare module "../../platform/database/schema" {
  interface Schema {
    pollOrigins: { sport: string; date: string; origin: PollOrigin };
  }
}
