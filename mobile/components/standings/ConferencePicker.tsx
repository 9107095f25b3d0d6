import { compareText } from "@chalkline/core/format/compareText";
import type { Conference } from "@chalkline/core/schemas/teams";
import { useState } from "react";

import { Chip, ChipRow } from "@/components/ui/Chip";
import { ConferenceSheet } from "@/components/ui/ConferenceSheet";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";

const SHORTCUT_COUNT = 5;
const WIDE_SHORTCUT_COUNT = 8;

interface ConferencePickerProps {
  /** The first few get a chip of their own. */
  conferences: Conference[];
  value: Conference;
  onSelect: (conferenceId: string) => void;
}

export function ConferencePicker({ conferences, value, onSelect }: ConferencePickerProps) {
  const shortcutCount = useIsWideLayout() ? WIDE_SHORTCUT_COUNT : SHORTCUT_COUNT;
  const [isOpen, setIsOpen] = useState(false);
  const shortcuts = conferences.slice(0, shortcutCount);
  const chips = shortcuts.includes(value) ? shortcuts : [value, ...shortcuts];
  const conferencesByName = [...conferences].sort((first, second) =>
    compareText(first.name.toLowerCase(), second.name.toLowerCase()),
  );
  const renderChip = ({ id, name }: Conference) => (
    <Chip key={id} label={name} isSelected={id === value.id} onPress={() => onSelect(id)} />
  );

  return (
    <>
      <ChipRow>
        <Chip label="Conference" hasMenu onPress={() => setIsOpen(true)} />
        {chips.map(renderChip)}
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
