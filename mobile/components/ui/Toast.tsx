import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_WIDTHS, MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const DEFAULT_DURATION_MS = 4000;
const TAB_BAR_CLEARANCE = 64;

interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

type VisibleToast = ToastOptions & { id: number };
type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns `showToast`. Toasts stack, and each keeps its own timer. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast must be called inside ToastProvider.");
  return showToast;
}

function Toast({ toast, onDismiss }: { toast: VisibleToast; onDismiss: (id: number) => void }) {
  const { id, message, action, durationMs = DEFAULT_DURATION_MS } = toast;
  useAnnouncement(message);

  // Snackbar's own timer starts after its fade, which would let Undo outlast its window.
  useEffect(() => {
    const timer = setTimeout(() => onDismiss(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, durationMs, onDismiss]);

  return (
    <Snackbar
      visible
      duration={Infinity}
      action={action && { ...action, labelStyle: styles.actionLabel, contentStyle: styles.action }}
      onDismiss={() => onDismiss(id)}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<VisibleToast[]>([]);
  const nextId = useRef(0);

  const showToast = useCallback<ShowToast>((options) => {
    const toast = { ...options, id: nextId.current++ };
    setToasts((current) => [
      ...current.filter((other) => other.action || other.message !== toast.message),
      toast,
    ]);
  }, []);
  const dismissToast = useCallback((id: number) => {
    setToasts((current) => current.filter((toast) => toast.id !== id));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.stack, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
        {toasts.map((toast) => (
          <Toast key={toast.id} toast={toast} onDismiss={dismissToast} />
        ))}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  wrapper: { position: "relative", maxWidth: CONTENT_WIDTHS.narrow, paddingBottom: 0 },
  toast: {
    marginVertical: SPACING.tight,
    marginHorizontal: SPACING.gutter,
    borderRadius: RADII.control,
  },
  action: { minHeight: MIN_TOUCH_SIZE },
  actionLabel: { fontWeight: "800" },
});
