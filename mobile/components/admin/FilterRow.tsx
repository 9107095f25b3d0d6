import type { ReactNode } from "react";

import { Chip, ChipRow } from "@/components/ui/Chip";

interface FilterRowProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Further chips, after the options. */
  children?: ReactNode;
}

export function FilterRow<Value>({ options, value, onChange, children }: FilterRowProps<Value>) {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
