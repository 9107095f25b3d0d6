export type FeedbackTables = Record<never, never>;
