import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {SECOND_MS} from '../../../domain/time';

const TOAST_DURATION_MS = 3 * SECOND_MS;
const ERROR_TOAST_DURATION_MS = 6 * SECOND_MS;

interface ToastContent {
  message: string;
  isError: boolean;
}

interface ToastState {
  toast: ToastContent | null;
  /** The outlet that mounted last. A modal is a window of its own, which covers the earlier outlets. */
  topOutletId: string | undefined;
  setToast(toast: ToastContent): void;
  /** Returns a function that unregisters the outlet. */
  registerOutlet(outletId: string): () => void;
}

export const ToastContext = createContext<ToastState | null>(null);

export function useToastState(): ToastState {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const topOutletId = outletIds.at(-1);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError
      ? ERROR_TOAST_DURATION_MS
      : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds(ids => [...ids, outletId]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, []);

  return useMemo(
    () => ({toast, topOutletId, setToast, registerOutlet}),
    [toast, topOutletId, registerOutlet],
  );
}

/** Returns the current toast if the calling component is the top outlet, and otherwise null. */
export function useToastOutlet(): ToastContent | null {
  const {
    toast = null,
    topOutletId,
    registerOutlet,
  } = useContext(ToastContext) ?? {};
  const outletId = useId();
  useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);
  return outletId === topOutletId ? toast : null;
}
