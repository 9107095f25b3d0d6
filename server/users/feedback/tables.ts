import type { Generated } from "kysely";

import type { FeedbackStatus } from "@chalkline/core/schemas/feedback";

declare module "../../platform/database/schema" {
  interface Schema {
    feedback: {
      id: Generated<number>;
      userId: string | null;
      text: string;
      idempotencyKey: string | null;
      status: Generated<FeedbackStatus>;
      createdAt: string;
    };
  }
}
