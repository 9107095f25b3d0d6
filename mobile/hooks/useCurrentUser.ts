export function useCurrentUser(): { email: string; role: "fan" | "admin" } | null {
  return null;
}
