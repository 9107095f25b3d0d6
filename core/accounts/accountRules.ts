export const CODE_LENGTH = 6;
export const CODE_RESEND_WAIT_SECONDS = 30;

export const BACKUP_CODE_LENGTH = 16;
/** Exceeds the hour for which a mail counts against the send limit. */
export const BACKUP_CODE_LIFETIME_MINUTES = 70;

export const MAX_FEEDBACK_LENGTH = 2000;

/** The most revisions that one unfollow may name. */
export const MAX_UNFOLLOW_REVISION_COUNT = 20;

export const THEME_PREFERENCES = ["system", "light", "dark", "cream"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** Under the 60 s after which proxies and iOS drop an idle request. */
export const MAX_SYNC_WAIT_SECONDS = 50;
