import { formatClockTime } from "@chalkline/core/format/dates";

import type { IconName } from "@/components/ui/Icon";
import type { AccentName } from "@/constants/theme";
import type { SenderProblem, SenderStatus } from "@/services/pressBox/fileSender";

interface StatusDescription {
  icon: IconName;
  accent: AccentName;
  title: string;
  message: string;
}

const PROBLEM_HEADINGS: Record<SenderProblem["kind"], Omit<StatusDescription, "message">> = {
  outage: { icon: "cloud-offline", accent: "amber", title: "Can’t reach Chalkline" },
  key: { icon: "key", accent: "red", title: "This key no longer works" },
  file: { icon: "alert-circle", accent: "red", title: "The file can’t be read" },
};

export function describeStatus(
  { problem, lastReport }: SenderStatus,
  isTest: boolean,
): StatusDescription {
  if (problem) return { ...PROBLEM_HEADINGS[problem.kind], message: problem.message };
  if (!lastReport) {
    const message = "It goes out as soon as your scoring program has finished writing it.";
    return { icon: "hourglass", accent: "slate", title: "Reading the file", message };
  }

  const { outcome, reason, summary, receivedAt } = lastReport;
  const time = formatClockTime(receivedAt);
  if (outcome === "rejected") {
    const title = "This game wasn’t accepted";
    return { icon: "close-circle", accent: "red", title, message: reason ?? "" };
  }
  if (outcome === "stale") {
    const message = `${reason} Your next change is sent as usual.`;
    return { icon: "time", accent: "amber", title: "Chalkline is ahead of this file", message };
  }
  if (isTest) {
    const message = `Checked at ${time}. Nothing is stored, and fans see nothing until you turn off test mode.`;
    return { icon: "flask", accent: "violet", title: "The file passes the test", message };
  }
  if (summary?.game.status === "final") {
    const message = `Sent at ${time}. You can close this page, or leave it open for corrections.`;
    return { icon: "checkmark-circle", accent: "green", title: "The final is in", message };
  }
  const message = `Last change sent at ${time}. Leave this tab open. It can stay in the background.`;
  return { icon: "radio", accent: "green", title: "Sending to fans", message };
}
