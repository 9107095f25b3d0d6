export type NoticeKind = "problem" | "recovery";

/** A problem from the time when it is confirmed until it is over. */
export interface Incident {
  key: string;
  /** The `key` of the source's own failure. It differs from `key` only for a silent game. */
  sourceKey: string;
  title: string;
  detail: string;
  recoveryTitle: string;
  lastSeenAt: string;
  notifiedAt: string | null;
}

declare module "../../platform/database/schema" {
  interface Schema {
    feedIncidents: Incident;
    /** When the admins were last sent each kind of mail. */
    feedNotices: { kind: NoticeKind; sentAt: string };
  }
}
