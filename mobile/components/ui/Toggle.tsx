import { Switch } from "react-native-paper";

import { playSelectionHaptic } from "@/services/haptics";

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, onChange, ...props }: ToggleProps) {
  function handleChange(value: boolean) {
    playSelectionHaptic();
    onChange(value);
  }
  return <Switch {...props} accessibilityLabel={label} hitSlop={12} onValueChange={handleChange} />;
}
