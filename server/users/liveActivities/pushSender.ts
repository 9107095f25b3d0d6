/** The body of an ActivityKit push. Dates are in seconds since the Unix epoch. */
interface ActivityPayload {
  aps: {
    timestamp: number;
    event: "update" | "end";
    /** expo-widgets' `ContentState`: `props` is a JSON string. */
    "content-state": { name: string; props: string };
    "stale-date"?: number;
    "dismissal-date"?: number;
  };
}

export interface ActivityPush {
  token: string;
  /** iOS throttles an app that exceeds its hourly budget of high-priority updates. */
  priority: "high" | "low";
  payload: ActivityPayload;
}

/** Apple forbids sending a push again after any of these. */
export type PushOutcome = "accepted" | "invalidToken" | "forbidden" | "payloadTooLarge";

/** Delivers live activity updates to iPhones. */
export interface PushSender {
  /** Rejects if the push was not accepted and may be retried. */
  sendActivityPush(push: ActivityPush): Promise<PushOutcome>;
  close(): void;
}

declare module "../../platform/context" {
  interface ServerDependencies {
    /** `null` when APNs is not configured. */
    pushSender: PushSender | null;
  }
}
