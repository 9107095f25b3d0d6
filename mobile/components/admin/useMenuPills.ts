import type { RootStackParams } from "@/app/routes";
import type { StatusTone } from "@/components/admin/StatusPill";
import { countSources } from "@/components/corrections/sourceState";
import { useListAdminRecapsInfiniteQuery } from "@/slices/adminRecaps";
import type { QueryState } from "@/slices/api";
import { useGetClaimQueueInfiniteQuery } from "@/slices/claims";
import { useGetFeedHealthQuery } from "@/slices/corrections";
import { useListFeedbackInfiniteQuery } from "@/slices/feedback";

/** Less than a page of any list, so the first page decides the label. */
const MAX_SHOWN_COUNT = 9;

type MenuPills = Partial<Record<keyof RootStackParams, { tone: StatusTone; label: string }>>;

function buildPill(tone: StatusTone, suffix: string, count = 0) {
  if (count === 0) return undefined;
  return { tone, label: `${count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count} ${suffix}` };
}

/** By route, the pill of each admin row that has work waiting. `query` reloads them all. */
export function useMenuPills(): { pills: MenuPills; query: QueryState } {
  const claimsQuery = useGetClaimQueueInfiniteQuery("pending");
  const feedbackQuery = useListFeedbackInfiniteQuery("open");
  const recapsQuery = useListAdminRecapsInfiniteQuery({ state: "flagged" });
  const healthQuery = useGetFeedHealthQuery();
  const health = healthQuery.currentData;
  const pills = {
    AdminClaims: buildPill("pending", "new", claimsQuery.currentData?.pages[0]?.claims.length),
    AdminFeedback: buildPill(
      "pending",
      "new",
      feedbackQuery.currentData?.pages[0]?.feedback.length,
    ),
    AdminRecaps: buildPill("warning", "flagged", recapsQuery.currentData?.pages[0]?.recaps.length),
    AdminFeeds:
      buildPill("failure", "failing", health && countSources(health, "failing")) ??
      buildPill("warning", "silent", health?.silentGames.length),
  };
  const queries = [claimsQuery, feedbackQuery, recapsQuery, healthQuery];
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));
  return { pills, query: { ...healthQuery, refetch } };
}
