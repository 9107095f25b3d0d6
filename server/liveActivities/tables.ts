export type LiveActivitiesTables = Record<never, never>;
