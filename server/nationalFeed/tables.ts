export type NationalFeedTables = Record<never, never>;
