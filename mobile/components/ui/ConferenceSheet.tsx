import type { Conference } from "@chalkline/core/schemas/teams";
import { searchConferences } from "@chalkline/core/search/conferenceSearch";
import { useState } from "react";

import { OptionSheet } from "@/components/ui/OptionSheet";
import { SearchField } from "@/components/ui/SearchField";

interface ConferenceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  conferences: readonly Conference[];
  /** The id of the selected conference. */
  value: string | null | undefined;
  onSelect: (conferenceId: string) => void;
}

export function ConferenceSheet({ conferences, onClose, ...props }: ConferenceSheetProps) {
  const [searchText, setSearchText] = useState("");
  const options = searchConferences(conferences, searchText).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  function closeSheet() {
    setSearchText("");
    onClose();
  }

  return (
    <OptionSheet
      {...props}
      title="Conference"
      isTall
      options={options}
      onClose={closeSheet}
      header={
        <SearchField label="Search conferences" value={searchText} onChangeText={setSearchText} />
      }
      emptyMessage={
        conferences.length > 0
          ? `No conference matches “${searchText.trim()}”.`
          : "Conferences appear once you’re back online."
      }
    />
  );
}
