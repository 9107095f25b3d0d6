import { MINUTE_MS, SECOND_MS } from "@chalkline/core/format/durations";

import type { Problem } from "./problems";
import type { Incident, NoticeKind } from "./tables";

/** Longer than the slowest retry of a scoreboard, so that one success among failures is no recovery. */
const RECOVERY_PERIOD_MS = 90 * SECOND_MS;
/** Incidents that begin or end within this time of a mail share the next mail of its kind. */
const MIN_MAIL_INTERVAL_MS = 5 * MINUTE_MS;

interface NoticePlan extends Record<NoticeKind, Incident[]> {
  /** The incidents that are open once the two mails are sent. */
  incidents: Incident[];
}

/** Whether admins who know of `incident` would learn nothing new from `problem`. */
function accountsForProblem(incident: Incident, problem: Problem): boolean {
  if (incident.key === problem.key || incident.key === problem.causeKey) return true;
  // When a source stops, its games cross the 10 minutes one by one after the first has been mailed.
  return (
    incident.sourceKey === problem.sourceKey &&
    incident.notifiedAt !== null &&
    problem.silentSince !== undefined &&
    Date.parse(problem.silentSince) < Date.parse(incident.notifiedAt)
  );
}

function updateIncidents(stored: Incident[], problems: Problem[], lastSeenAt: string): Incident[] {
  const problemKeys = new Set(problems.map(({ key }) => key));
  const incidents = stored.map((incident) =>
    problemKeys.has(incident.key) ? { ...incident, lastSeenAt } : incident,
  );
  for (const problem of problems) {
    if (!problem.isConfirmed) continue;
    if (incidents.some((incident) => accountsForProblem(incident, problem))) continue;
    const { key, sourceKey, title, detail, recoveryTitle } = problem;
    incidents.push({ key, sourceKey, title, detail, recoveryTitle, lastSeenAt, notifiedAt: null });
  }
  return incidents;
}

/** Decides which incidents to mail as begun and as over. `problems` lists causes before their effects. */
export function planNotices(
  storedIncidents: Incident[],
  problems: Problem[],
  lastSentAt: Partial<Record<NoticeKind, string>>,
  now: Date,
): NoticePlan {
  const timestamp = now.toISOString();
  const hasElapsed = (since: string | undefined, durationMs: number) =>
    since === undefined || now.getTime() - Date.parse(since) >= durationMs;
  const plan: NoticePlan = { incidents: [], problem: [], recovery: [] };

  for (const incident of updateIncidents(storedIncidents, problems, timestamp)) {
    if (incident.notifiedAt !== null) {
      const isRecoveryDue =
        hasElapsed(incident.lastSeenAt, RECOVERY_PERIOD_MS) &&
        hasElapsed(lastSentAt.recovery, MIN_MAIL_INTERVAL_MS);
      (isRecoveryDue ? plan.recovery : plan.incidents).push(incident);
      continue;
    }
    // An incident that ends before its mail is due is dropped.
    if (incident.lastSeenAt !== timestamp) continue;
    const isDue = hasElapsed(lastSentAt.problem, MIN_MAIL_INTERVAL_MS);
    if (isDue) plan.problem.push(incident);
    plan.incidents.push({ ...incident, notifiedAt: isDue ? timestamp : null });
  }
  return plan;
}
