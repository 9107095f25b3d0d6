import type { AdminRecapFilters, AdminRecapSummary } from "@chalkline/core/schemas/recaps";
import { type Sport, SPORT_LABELS, SPORTS } from "@chalkline/core/games/sports";
import { useState } from "react";

import { buildLink } from "@/app/screenLink";
import { AdminCard, AdminCardList } from "@/components/admin/AdminCard";
import { FilterRow } from "@/components/admin/FilterRow";
import { PagedList } from "@/components/admin/PagedList";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { formatRecapDate } from "@/components/editor/recapLabels";
import { RecapStatusPill } from "@/components/editor/StoryStatusPills";
import { UnsavedNote } from "@/components/editor/UnsavedNote";
import { Chip } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useListAdminRecapsInfiniteQuery } from "@/slices/adminRecaps";

const STATE_FILTERS = [
  { value: undefined, label: "All" },
  { value: "flagged", label: "Needs review" },
  { value: "edited", label: "Edited" },
] as const;

function RecapRow({ recap }: { recap: AdminRecapSummary }) {
  return (
    <AdminCard
      title={recap.title}
      subtitle={formatRecapDate(recap)}
      status={recap.editedAt !== null && <RecapStatusPill recap={recap} />}
      link={buildLink("AdminRecap", { gameId: recap.gameId })}
    >
      <UnsavedNote draftKey={`recap:${recap.gameId}`} />
    </AdminCard>
  );
}

function RecapList() {
  const [state, setState] = useState<AdminRecapFilters["state"]>();
  const [sport, setSport] = useState<Sport>();
  const [searchText, setSearchText] = useState("");
  const query = useListAdminRecapsInfiniteQuery({ state, sport, q: useDebouncedValue(searchText) });
  const isFiltered = Boolean(state ?? sport ?? searchText);
  return (
    <Screen title="Recaps" query={query}>
      <AdminCardList>
        <SearchField
          label="Search by team or headline"
          maxLength={100}
          value={searchText}
          onChangeText={setSearchText}
        />
        <FilterRow options={STATE_FILTERS} value={state} onChange={setState}>
          {SPORTS.map((option) => (
            <Chip
              key={option}
              label={SPORT_LABELS[option]}
              isSelected={option === sport}
              onPress={() => setSport(option === sport ? undefined : option)}
            />
          ))}
        </FilterRow>
      </AdminCardList>
      <PagedList
        query={query}
        renderPage={({ recaps }) =>
          recaps.map((recap) => <RecapRow key={recap.gameId} recap={recap} />)
        }
        emptyState={
          <EmptyState
            icon="document-text-outline"
            accent="violet"
            title={isFiltered ? "No recaps match" : "No recaps yet"}
            message={
              isFiltered ? "Try another filter or search." : "A recap is written after every final."
            }
          />
        }
      />
    </Screen>
  );
}

export const AdminRecapsScreen = withAdminGate(RecapList);
