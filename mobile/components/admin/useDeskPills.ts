import type { RootStackParams } from "@/app/routes";
import type { StatusTone } from "@/components/admin/StatusPill";
import { countSources } from "@/components/corrections/sourceState";
import { useListAdminRecapsInfiniteQuery } from "@/slices/adminRecaps";
import { useGetClaimQueueInfiniteQuery } from "@/slices/claims";
import { useGetFeedHealthQuery } from "@/slices/corrections";
import { useListFeedbackInfiniteQuery } from "@/slices/feedback";

/** Less than a page of any list, so the first page decides the label. */
const MAX_SHOWN_COUNT = 9;

type DeskPills = Partial<Record<keyof RootStackParams, { tone: StatusTone; label: string }>>;

function buildPill(tone: StatusTone, suffix: string, count = 0) {
  if (count === 0) return undefined;
  return { tone, label: `${count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count} ${suffix}` };
}

/** By route, the pill of each row of the admin desk that has work waiting. */
export function useDeskPills(): DeskPills {
  const claims = useGetClaimQueueInfiniteQuery("pending").currentData;
  const feedback = useListFeedbackInfiniteQuery("open").currentData;
  const recaps = useListAdminRecapsInfiniteQuery({ state: "flagged" }).currentData;
  const health = useGetFeedHealthQuery().currentData;
  return {
    AdminClaims: buildPill("pending", "new", claims?.pages[0]?.claims.length),
    AdminFeedback: buildPill("pending", "new", feedback?.pages[0]?.feedback.length),
    AdminRecaps: buildPill("warning", "flagged", recaps?.pages[0]?.recaps.length),
    AdminFeeds:
      buildPill("failure", "failing", health && countSources(health, "failing")) ??
      buildPill("warning", "silent", health?.silentGames.length),
  };
}
