export type BracketTables = Record<never, never>;
