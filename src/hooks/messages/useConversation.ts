import {useIsFocused} from '@react-navigation/native';
import {focusManager, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {countUnreadMessages} from '../../../domain/messages/conversation';
import type {
  ChatAccess,
  ConversationView,
  MessageKey,
} from '../../../domain/messages/types';
import {Refusal} from '../../../domain/refusal';
import {saveReadMark} from '../../services/messages/readMarks';
import {
  findListedConversation,
  getConversationDetailsResource,
  getConversationResource,
  getHiddenMessageResource,
} from '../../services/messages/resources';
import {useAccount} from '../accounts/useAccount';
import {useAction} from '../core/useAction';
import {useIsOnline} from '../core/useIsOnline';
import {useLiveResource, type LiveResourceState} from '../core/useLiveResource';
import {useResource} from '../core/useResource';
import {useRefetchOnMismatch} from './useRefetchOnMismatch';

/** The `ChatAccess` fields are missing until the server or the mirror has supplied them. */
export type Chat = ConversationView & Partial<ChatAccess>;

const NOT_AVAILABLE = new Refusal('chatNotAvailable');

/** Listens to a conversation, and loads its participants and the rules that apply to it. */
export function useConversation(
  conversationId: string,
): LiveResourceState<Chat> {
  const listed = findListedConversation(useQueryClient(), conversationId);
  const live = useLiveResource(getConversationResource(conversationId));
  const details = useResource(getConversationDetailsResource(conversationId));
  useRefetchOnMismatch(
    live.data?.memberIds,
    details.data?.conversation.memberIds,
    details.refetch,
  );

  const isDenied =
    live.refusal?.code === 'notAvailable' ||
    details.refusal?.code === 'chatNotAvailable';
  const view = isDenied ? undefined : (details.data ?? listed);
  return {
    data: view && {...view, conversation: live.data ?? view.conversation},
    refusal: isDenied ? NOT_AVAILABLE : details.refusal,
    isReconnecting: live.isReconnecting,
    refetch: details.refetch,
  };
}

/** Moves the user's read mark to the latest message while the chat is on screen. */
export function useMarkChatRead({conversation, readSequence}: Chat): void {
  const userId = useAccount().id;
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isOnline = useIsOnline();
  const sequence = conversation.lastMessage?.sequence ?? 0;
  const {run} = useAction(platform =>
    saveReadMark(platform, userId, {
      conversationId: conversation.id,
      sequence,
      readAt: Date.now(),
    }),
  );
  const markRead = useEffectEvent(() => run());
  const shouldMark =
    isScreenFocused &&
    isAppActive &&
    isOnline &&
    countUnreadMessages(conversation, userId, readSequence) > 0;
  useEffect(() => {
    if (shouldMark) {
      markRead();
    }
  }, [shouldMark, sequence]);
}

/** Returns the text of a hidden message to its author. */
export function useHiddenText(key: MessageKey): string | undefined {
  return useResource(getHiddenMessageResource(key)).data?.text;
}
