import type { FeedbackEntry, FeedbackStatus } from "@chalkline/core/schemas/feedback";
import { useState } from "react";

import { AdminCardList } from "@/components/admin/AdminCard";
import { AdminGate } from "@/components/admin/AdminGate";
import { FilterRow } from "@/components/admin/FilterRow";
import { FeedbackCard } from "@/components/feedback/FeedbackCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadMoreButton } from "@/components/ui/LoadMoreButton";
import { QueryContent } from "@/components/ui/QueryContent";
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

function FeedbackList({ entries, status }: { entries: FeedbackEntry[]; status: FeedbackStatus }) {
  if (entries.length === 0) {
    return <EmptyState icon="chatbubbles-outline" accent="violet" {...EMPTY_TEXTS[status]} />;
  }
  return (
    <AdminCardList>
      {entries.map((entry) => (
        <FeedbackCard key={entry.id} entry={entry} />
      ))}
    </AdminCardList>
  );
}

function FeedbackInbox() {
  const [status, setStatus] = useState<FeedbackStatus>("open");
  const query = useListFeedbackInfiniteQuery(status);
  return (
    <Screen title="Feedback" query={query}>
      <FilterRow options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <QueryContent query={query}>
        {({ pages }) => (
          <FeedbackList entries={pages.flatMap((page) => page.feedback)} status={status} />
        )}
      </QueryContent>
      <LoadMoreButton query={query} />
    </Screen>
  );
}

export function AdminFeedbackScreen() {
  return (
    <AdminGate>
      <FeedbackInbox />
    </AdminGate>
  );
}
