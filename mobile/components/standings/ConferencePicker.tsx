import { compareText } from "@chalkline/core/results";
import type { Conference } from "@chalkline/core/schemas/teams";
import { useState } from "react";

import { Chip, ChipRow } from "@/components/ui/Chip";
import { ConferenceSheet } from "@/components/ui/ConferenceSheet";

const SHORTCUT_COUNT = 5;

interface ConferencePickerProps {
  /** The first few get a chip of their own. */
  conferences: Conference[];
  value: Conference;
  onSelect: (conferenceId: string) => void;
}

export function ConferencePicker({ conferences, value, onSelect }: ConferencePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const shortcuts = conferences.slice(0, SHORTCUT_COUNT);
  const chips = shortcuts.includes(value) ? shortcuts : [value, ...shortcuts];
  const conferencesByName = [...conferences].sort((first, second) =>
    compareText(first.name.toLowerCase(), second.name.toLowerCase()),
  );

  return (
    <>
      <ChipRow>
        <Chip label="Conference" hasMenu onPress={() => setIsOpen(true)} />
        {chips.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === value.id} onPress={() => onSelect(id)} />
        ))}
      </ChipRow>
      <ConferenceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        conferences={conferencesByName}
        value={value.id}
        onSelect={onSelect}
      />
    </>
  );
}
