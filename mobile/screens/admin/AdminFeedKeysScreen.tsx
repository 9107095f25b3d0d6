import type { FeedKey } from "@chalkline/core/schemas/feedKeys";
import { buildSearchKey } from "@chalkline/core/search/searchKey";
import { useState } from "react";

import { buildLink } from "@/app/screenLink";
import { FilteredList } from "@/components/admin/FilteredList";
import { FilterRow } from "@/components/admin/FilterRow";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { FeedKeyCard } from "@/components/feedKeys/FeedKeyCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { useListFeedKeysQuery } from "@/slices/feedKeys";

const FILTERS = [
  { value: "active", label: "Active" },
  { value: "revoked", label: "Revoked" },
] as const;
type Filter = (typeof FILTERS)[number]["value"];

function filterKeys(keys: FeedKey[], filter: Filter, searchText: string): FeedKey[] {
  const searchKey = buildSearchKey(searchText);
  return keys
    .filter(({ revokedAt }) => (revokedAt === null ? "active" : "revoked") === filter)
    .filter(({ name, teamId }) => buildSearchKey(`${name} ${teamId ?? ""}`).includes(searchKey));
}

function FeedKeysContent() {
  const query = useListFeedKeysQuery();
  const [filter, setFilter] = useState<Filter>("active");
  const [searchText, setSearchText] = useState("");
  const keys = filterKeys(query.currentData?.keys ?? [], filter, searchText).reverse();
  const newKeyAction = { label: "New key", link: buildLink("AdminNewFeedKey") };

  return (
    <Screen
      title="Feed keys"
      query={query}
      isScrollable={false}
      headerRight={<IconButton icon="add" {...newKeyAction} />}
    >
      <FilteredList
        query={query}
        items={keys}
        // The list recycles its cells, and a card's open dialog must not pass to another key.
        renderItem={(feedKey) => <FeedKeyCard key={feedKey.id} feedKey={feedKey} />}
        emptyState={
          <EmptyState
            icon="key-outline"
            accent="teal"
            title={searchText ? "No key matches" : `No ${filter} keys`}
            message="A school needs a key to send its games from the press box."
            action={newKeyAction}
          />
        }
      >
        <SearchField label="Search keys" value={searchText} onChangeText={setSearchText} />
        <FilterRow options={FILTERS} value={filter} onChange={setFilter} />
      </FilteredList>
    </Screen>
  );
}

export const AdminFeedKeysScreen = withAdminGate(FeedKeysContent);
