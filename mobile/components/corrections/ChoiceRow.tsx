import { type ComponentProps, useState } from "react";

import { OptionSheet } from "@/components/ui/OptionSheet";
import { SettingsRow } from "@/components/ui/SettingsRow";

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface Choice<Value> extends Pick<ComponentProps<typeof SettingsRow>, "icon" | "accent"> {
  title: string;
  options: ChoiceOption<Value>[];
}

interface ChoiceRowProps<Value> extends Choice<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option, and opens a sheet with the others. */
export function ChoiceRow<Value>({
  title,
  options,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedIndex = options.findIndex((option) => option.value === value);

  function selectOption(index: number) {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <>
      <SettingsRow
        {...rowProps}
        label={title}
        hint={options[selectedIndex]?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={title}
        options={options.map((option, index) => ({ ...option, value: index }))}
        value={selectedIndex}
        onSelect={selectOption}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
