import { SECOND_MS } from "@chalkline/core/format/durations";

import type { Feature } from "../../platform/feature";
import { startPeriodicTask } from "../../platform/jobs/periodicTask";
import { checkFeeds } from "./checkFeeds";
import { noticeMailQueue, sendNoticeMail } from "./noticeMails";

const CHECK_INTERVAL_MS = 15 * SECOND_MS;

export const feedNoticesFeature: Feature = {
  queues: [noticeMailQueue],
  startWorkers(context) {
    context.jobs.startWorker(noticeMailQueue, 1, async (jobs) => {
      for (const job of jobs) await sendNoticeMail(context, job);
    });
    return startPeriodicTask(context, {
      name: "feed check",
      intervalMs: CHECK_INTERVAL_MS,
      run: () => checkFeeds(context),
    });
  },
};
