export type RecapsTables = Record<never, never>;
