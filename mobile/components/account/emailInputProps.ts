import type { TextInputProps } from "react-native";

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: "none",
  autoComplete: "email",
  autoCorrect: false,
  inputMode: "email",
  enterKeyHint: "send",
} satisfies TextInputProps;
