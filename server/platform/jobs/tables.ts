/** A job that is running, or whose latest attempts all failed. */
export interface JobAttemptRow {
  queue: string;
  key: string;
  attemptCount: number;
  /** The job is suspended until this time. */
  retryAt: string;
  /** Null while an attempt runs, and after one whose process or connection died. */
  lastError: string | null;
}

declare module "../database/schema" {
  interface Schema {
    jobAttempts: JobAttemptRow;
  }
}
