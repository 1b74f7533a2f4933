import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  FeedbackContext,
  type Confirmation,
  type Feedback,
} from '../../hooks/core/useFeedback';
import {ToastContext, useToastState} from '../../hooks/core/useToast';
import {formatRefusal} from '../../utils/formatRefusal';
import ConfirmDialog from '../ui/ConfirmDialog';
import Toast from '../ui/Toast';

interface OpenDialog {
  /** iOS does not retry a modal that it could not present, so a replacing dialog mounts a new one. */
  key: number;
  confirmation: Confirmation;
  resolve(isConfirmed: boolean): void;
}

export default function FeedbackProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const toastState = useToastState();
  const {setToast} = toastState;

  // A dialog that is replaced before its answer counts as cancelled.
  useEffect(() => () => dialog?.resolve(false), [dialog]);

  const feedback = useMemo<Feedback>(
    () => ({
      requestConfirmation: confirmation =>
        new Promise(resolve =>
          setDialog(current => ({
            key: (current?.key ?? 0) + 1,
            confirmation,
            resolve,
          })),
        ),
      showToast: message => setToast({message, isError: false}),
      showRefusal: refusal =>
        setToast({message: formatRefusal(refusal), isError: true}),
    }),
    [setToast],
  );

  return (
    <FeedbackContext value={feedback}>
      <ToastContext value={toastState}>
        {children}
        <Toast />
      </ToastContext>
      {dialog && (
        <ConfirmDialog
          key={dialog.key}
          {...dialog.confirmation}
          onAnswer={isConfirmed => {
            dialog.resolve(isConfirmed);
            setDialog(null);
          }}
        />
      )}
    </FeedbackContext>
  );
}
