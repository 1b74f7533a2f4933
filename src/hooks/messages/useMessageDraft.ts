import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isMinorAt} from '../../../domain/age';
import {addsContactDetails} from '../../../domain/contactDetails';
import {messageTextSchema} from '../../../domain/messages/commands';
import type {Refusal} from '../../../domain/refusal';
import {parseInput} from '../../../domain/validation';
import {generateId} from '../../services/core/commands';
import {
  sendMessageOperation,
  type OutgoingMessage,
} from '../../services/messages/operations';
import {getConversationDetailsResource} from '../../services/messages/resources';
import type {OutboxEntry} from '../../services/offline/outboxTypes';
import {useAccount} from '../accounts/useAccount';
import {useAction} from '../core/useAction';
import {useDiscardGuard} from '../core/useDiscardGuard';
import {useFeedback} from '../core/useFeedback';
import {useOutbox, useOutboxEntries} from '../core/useOutbox';
import type {Chat} from './useConversation';

export type UnsentMessage = OutboxEntry<OutgoingMessage>;

export interface MessageDraft {
  text: string;
  refusal: Refusal | null;
  setText(text: string): void;
  send(): void;
  /** Moves the text of an unsent message out of the outbox and into the draft. */
  editUnsent(entry: UnsentMessage): void;
}

function joinLines(...lines: string[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Returns the chat's waiting and refused messages, oldest first. */
export function useUnsentMessages(conversationId: string): UnsentMessage[] {
  const queryClient = useQueryClient();
  const allEntries = useOutboxEntries(sendMessageOperation);
  const entries = useMemo(
    () =>
      allEntries.filter(
        ({payload}) => payload.conversationId === conversationId,
      ),
    [allEntries, conversationId],
  );
  const refusedCount = entries.filter(({refusal}) => refusal !== null).length;
  // A refusal can mean that the chat has become read-only.
  useEffect(() => {
    if (refusedCount > 0) {
      void queryClient.invalidateQueries({
        queryKey: getConversationDetailsResource(conversationId).key,
      });
    }
  }, [refusedCount, conversationId, queryClient]);
  return entries;
}

/** While `isMixedAge` is unknown, a minor is warned as if it were true. */
export function useMessageDraft({
  conversation,
  isMixedAge = true,
}: Chat): MessageDraft {
  const {t} = useTranslation();
  const {birthDate} = useAccount();
  const outbox = useOutbox();
  const {requestConfirmation} = useFeedback();
  const [text, setText] = useState('');
  useDiscardGuard(text.trim() !== '');

  const confirmContactDetails = (): Promise<boolean> =>
    requestConfirmation({
      title: t('messages.contactWarning.title'),
      message: t('messages.contactWarning.message'),
      confirmLabel: t('messages.contactWarning.confirm'),
      cancelLabel: t('messages.contactWarning.cancel'),
      isDestructive: true,
    });

  const {run, refusal, reset} = useAction(async platform => {
    const messageText = parseInput(messageTextSchema, text);
    // An adult is told only after sending, so that the warning does not teach rewording.
    const needsWarning =
      isMixedAge &&
      isMinorAt(birthDate, Date.now()) &&
      addsContactDetails(conversation.lastMessage?.text ?? '', messageText);
    if (needsWarning && !(await confirmContactDetails())) {
      return;
    }
    setText('');
    try {
      await outbox.enqueue(sendMessageOperation, {
        conversationId: conversation.id,
        messageId: generateId(platform),
        text: messageText,
      });
    } catch (error) {
      setText(current => joinLines(messageText, current));
      throw error;
    }
  });

  const editUnsent = useCallback(
    ({sequence, payload}: UnsentMessage) => {
      setText(current => joinLines(payload.text, current));
      void outbox.discard(sequence);
    },
    [outbox],
  );

  return {
    text,
    refusal,
    setText(newText) {
      setText(newText);
      if (refusal) {
        reset();
      }
    },
    send: () => run(),
    editUnsent,
  };
}
