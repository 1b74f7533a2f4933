import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {SECOND_MS} from '../../../domain/time';
import {
  FeedbackContext,
  type Confirmation,
  type Feedback,
} from '../../hooks/core/useFeedback';
import {formatRefusal} from '../../utils/formatRefusal';
import ConfirmDialog from '../ui/ConfirmDialog';
import Toast, {type ToastContent} from '../ui/Toast';

const TOAST_DURATION_MS = 3 * SECOND_MS;
const ERROR_TOAST_DURATION_MS = 6 * SECOND_MS;

interface OpenDialog {
  confirmation: Confirmation;
  resolve(isConfirmed: boolean): void;
}

export default function FeedbackProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [toast, setToast] = useState<ToastContent | null>(null);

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

  const feedback = useMemo<Feedback>(
    () => ({
      requestConfirmation: confirmation =>
        new Promise(resolve => setDialog({confirmation, resolve})),
      showToast: message => setToast({message, isError: false}),
      showRefusal: refusal =>
        setToast({message: formatRefusal(refusal), isError: true}),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast {...toast} />}
      {dialog && (
        <ConfirmDialog
          {...dialog.confirmation}
          onAnswer={isConfirmed => {
            setDialog(null);
            dialog.resolve(isConfirmed);
          }}
        />
      )}
    </FeedbackContext>
  );
}
