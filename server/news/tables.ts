export type NewsTables = Record<never, never>;
