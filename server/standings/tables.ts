export type StandingsTables = Record<never, never>;
