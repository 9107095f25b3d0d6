import type { FeedbackStatus } from "@chalkline/core/schemas/feedback";
import { useState } from "react";

import { FilterRow } from "@/components/admin/FilterRow";
import { PagedList } from "@/components/admin/PagedList";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { FeedbackCard } from "@/components/feedback/FeedbackCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useListFeedbackInfiniteQuery } from "@/slices/feedback";

const STATUS_OPTIONS = [
  { value: "open", label: "Inbox" },
  { value: "archived", label: "Archived" },
] as const;

const EMPTY_TEXTS = {
  open: { title: "All caught up", message: "New feedback from fans appears here." },
  archived: { title: "Nothing archived", message: "Archive feedback once you’ve dealt with it." },
};

function FeedbackInbox() {
  const [status, setStatus] = useState<FeedbackStatus>("open");
  const query = useListFeedbackInfiniteQuery(status);
  return (
    <Screen title="Feedback" query={query}>
      <FilterRow options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <PagedList
        query={query}
        renderPage={({ feedback }) =>
          feedback.map((entry) => <FeedbackCard key={entry.id} entry={entry} />)
        }
        emptyState={
          <EmptyState icon="chatbubbles-outline" accent="teal" {...EMPTY_TEXTS[status]} />
        }
      />
    </Screen>
  );
}

export const AdminFeedbackScreen = withAdminGate(FeedbackInbox);
