import {createContext} from 'react';
import type {RefusalData} from '../../../domain/refusal';
import {useRequiredContext} from './useRequiredContext';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  /** Opens a dialog and resolves with the user's answer. On iOS no sheet may be open. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  showToast(message: string): void;
  /** Shows the translated reason as a toast, for an action that has no form. */
  showRefusal(refusal: RefusalData): void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}
