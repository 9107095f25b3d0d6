export type AlertsTables = Record<never, never>;
