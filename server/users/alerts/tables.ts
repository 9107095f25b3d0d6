import type { Generated } from "kysely";

import type { AlertKind } from "@chalkline/core/accounts/alertKinds";
import type { AlertMessage, PushDevice } from "@chalkline/core/schemas/alerts";

declare module "../../platform/database/schema" {
  interface Schema {
    /** A row belongs to a session, so sign-out and account deletion remove it. */
    pushDevices: PushDevice & { sessionTokenHash: string; createdAt: string };
    /** One row for each toggle that is on. */
    alertSubscriptions: { userId: string; kind: AlertKind };
    /** Events whose messages have been written. A replayed feed finds its events here. */
    announcedEvents: { gameId: string; eventKey: string; createdAt: string };
    alertMessages: Omit<AlertMessage, "id"> & {
      id: Generated<number>;
      userId: string;
      expiresAt: string;
    };
  }
}
