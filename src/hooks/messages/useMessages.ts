import {useEffect, useMemo, useState} from 'react';
import {mergeMessages} from '../../../domain/messages/history';
import {hasOlderMessages} from '../../../domain/messages/timeline';
import type {Message} from '../../../domain/messages/types';
import type {Refusal} from '../../../domain/refusal';
import {getMessagePageResource} from '../../services/messages/resources';
import {useAction} from '../core/useAction';
import {useLiveResource, type LiveResourceState} from '../core/useLiveResource';

export interface MessageHistory extends LiveResourceState<Message[]> {
  hasOlder: boolean;
  isLoadingOlder: boolean;
  olderRefusal: Refusal | null;
  loadOlder(): void;
}

/**
 * Listens to the latest page of messages and returns all loaded messages, oldest
 * first. Those that leave the listener's window are kept, so no gap opens.
 */
export function useMessages(conversationId: string): MessageHistory {
  const latest = useLiveResource(getMessagePageResource(conversationId));
  const [retained, setRetained] = useState<Message[]>([]);
  const latestMessages = useMemo(
    () => latest.data && [...latest.data].reverse(),
    [latest.data],
  );
  useEffect(() => {
    setRetained(current =>
      latestMessages ? mergeMessages(current, latestMessages) : [],
    );
  }, [latestMessages]);
  const messages = useMemo(
    () => latestMessages && mergeMessages(retained, latestMessages),
    [retained, latestMessages],
  );

  const older = useAction(
    (platform, oldest: Message) =>
      getMessagePageResource(conversationId, oldest.createdAt).fetchData(
        platform,
      ),
    {
      onSuccess: page =>
        setRetained(current => mergeMessages([...page].reverse(), current)),
    },
  );
  const oldestMessage = messages?.[0];
  const hasOlder = hasOlderMessages(messages ?? []);
  return {
    ...latest,
    data: messages,
    hasOlder,
    isLoadingOlder: older.isPending,
    olderRefusal: older.refusal,
    loadOlder() {
      if (oldestMessage && hasOlder && !older.isPending) {
        older.run(oldestMessage);
      }
    },
  };
}
