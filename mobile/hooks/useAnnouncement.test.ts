import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { useAnnouncement } from "./useAnnouncement";

test("a message is announced each time it appears, and not on other renders", () => {
  const { rerender } = renderHook(useAnnouncement);
  for (const message of ["Wrong code", "Wrong code", undefined, "Wrong code"]) rerender(message);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ["Wrong code"],
    ["Wrong code"],
  ]);
});
