import type { User } from "@chalkline/core/schemas/accounts";

import { useAppSelector } from "@/hooks/useStore";
import { selectCurrentUser } from "@/slices/session";

/** The signed-in user, or null for a guest. */
export function useCurrentUser(): User | null {
  return useAppSelector(selectCurrentUser);
}
