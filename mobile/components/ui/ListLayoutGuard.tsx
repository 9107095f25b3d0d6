import type { ListLayoutGuardProps } from "@/components/ui/listLayoutGuardProps";

/** On a phone, a covered screen keeps its layout, so a list needs no guard. */
export function ListLayoutGuard({ children }: ListLayoutGuardProps) {
  return children;
}
