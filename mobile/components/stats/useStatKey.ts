import { listStatDefinitions } from "@chalkline/core/stats/glossary";
import { useState } from "react";

/** The state of the `StatKey` for the `labels` of one line. */
export function useStatKey(labels: readonly string[]) {
  const [openLabels, setOpenLabels] = useState<readonly string[]>([]);
  const definitions = listStatDefinitions(labels);
  const isOpen = (label: string) => openLabels.includes(label);

  /** The props of a `StatToggle` that explains `selected`. Undefined if none is an abbreviation. */
  function getToggleProps(selected = labels) {
    if (!definitions.some(({ label }) => selected.includes(label))) return undefined;
    const isExpanded = selected.every(isOpen);
    return {
      "aria-expanded": isExpanded,
      onPress: () => setOpenLabels(isExpanded ? [] : selected),
    };
  }

  const openDefinitions = definitions.filter(({ label }) => isOpen(label));
  const keyProps =
    openDefinitions.length > 0
      ? { definitions: openDefinitions, onClose: () => setOpenLabels([]) }
      : undefined;
  return { definitions, isOpen, getToggleProps, keyProps };
}
