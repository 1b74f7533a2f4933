import {FlashList, type FlashListRef} from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import {memo, useEffect, useMemo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  buildTimeline,
  type TimelineItem,
} from '../../../../domain/messages/timeline';
import type {Message} from '../../../../domain/messages/types';
import {useNow} from '../../../hooks/core/useNow';
import type {Chat} from '../../../hooks/messages/useConversation';
import {
  useUnsentMessages,
  type UnsentMessage,
} from '../../../hooks/messages/useMessageDraft';
import type {MessageHistory} from '../../../hooks/messages/useMessages';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import Button from '../../ui/Button';
import Column from '../../ui/Column';
import EmptyState from '../../ui/EmptyState';
import ErrorText from '../../ui/ErrorText';
import Skeleton from '../../ui/Skeleton';
import TimelineRow from './TimelineRow';
import UnsentBubble from './UnsentBubble';

type ListItem =
  TimelineItem | {kind: 'unsent'; key: string; entry: UnsentMessage};

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface Props {
  chat: Chat;
  history: MessageHistory;
  onSelectMessage(message: Message): void;
  onEditUnsent?(entry: UnsentMessage): void;
}

export default memo(function MessageList({
  chat,
  history,
  onSelectMessage,
  onEditUnsent,
}: Props): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const {conversation} = chat;
  const unsentEntries = useUnsentMessages(conversation.id);

  const items = useMemo((): ListItem[] => {
    // Offline, a chat that was never opened still has the message of its preview.
    const messages =
      history.data ??
      (conversation.lastMessage ? [conversation.lastMessage] : []);
    const unsentItems = unsentEntries
      .filter(({payload}) => !messages.some(({id}) => id === payload.messageId))
      .map((entry): ListItem => ({
        kind: 'unsent',
        key: entry.payload.messageId,
        entry,
      }));
    return [...buildTimeline(conversation, messages), ...unsentItems];
  }, [conversation, history.data, unsentEntries]);

  const lastUnsentEntry = unsentEntries.at(-1);
  useEffect(() => {
    if (lastUnsentEntry) {
      listRef.current?.scrollToEnd({animated: false});
    }
  }, [lastUnsentEntry]);

  if (history.data === undefined && history.refusal === null) {
    return (
      <View style={commonStyles.fill}>
        <Skeleton />
      </View>
    );
  }
  if (items.length === 0) {
    return (
      <EmptyState
        icon={MessagesSquare}
        title={t('messages.chat.emptyTitle')}
        message={t('messages.chat.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({key}) => key}
      getItemType={({kind}) => kind}
      renderItem={({item}) => (
        <View style={styles.row}>
          {item.kind === 'unsent' ? (
            <UnsentBubble entry={item.entry} onEdit={onEditUnsent} />
          ) : (
            <TimelineRow
              chat={chat}
              item={item}
              now={now}
              onSelectMessage={onSelectMessage}
            />
          )}
        </View>
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={history.loadOlder}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        history.hasOlder ? (
          <Column align="center" style={styles.row}>
            <Button
              variant="text"
              size="small"
              label={t('messages.chat.loadOlder')}
              isLoading={history.isLoadingOlder}
              onPress={history.loadOlder}
            />
            <ErrorText refusal={history.olderRefusal} />
          </Column>
        ) : null
      }
    />
  );
});

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
