import { useAppSelector } from "@/hooks/useStore";

export function useReducedMotion(): boolean {
  return useAppSelector((state) => state.device.prefersReducedMotion);
}
