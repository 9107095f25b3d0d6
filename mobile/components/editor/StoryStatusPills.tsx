import type { ArticleStatus } from "@chalkline/core/schemas/news";
import type { AdminRecapSummary } from "@chalkline/core/schemas/recaps";

import { StatusPill } from "@/components/admin/StatusPill";

export function ArticleStatusPill({ status }: { status: ArticleStatus }) {
  if (status === "published") return <StatusPill tone="success" label="Published" />;
  return <StatusPill tone="pending" label="Draft" />;
}

export function RecapStatusPill({ recap }: { recap: AdminRecapSummary }) {
  if (recap.needsReview) return <StatusPill tone="warning" label="Needs review" />;
  if (recap.editedAt) return <StatusPill tone="edited" label="Edited" />;
  return <StatusPill tone="neutral" label="Automatic" />;
}
