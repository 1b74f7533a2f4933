import {useRecyclingState} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../../../hooks/core/useIsOnline';
import {useOutbox} from '../../../hooks/core/useOutbox';
import type {UnsentMessage} from '../../../hooks/messages/useMessageDraft';
import Button from '../../ui/Button';
import Column from '../../ui/Column';
import ErrorText from '../../ui/ErrorText';
import Row from '../../ui/Row';
import Bubble from './Bubble';
import BubbleText, {type DeliveryStatus} from './BubbleText';

interface Props {
  entry: UnsentMessage;
  /** Missing in a read-only chat, which has no input to take the text. */
  onEdit?(entry: UnsentMessage): void;
}

function getDeliveryStatus(
  {refusal}: UnsentMessage,
  isOnline: boolean,
): DeliveryStatus {
  if (refusal) {
    return 'refused';
  }
  return isOnline ? 'sending' : 'waiting';
}

/** A message in the outbox. A refused one shows its actions, and a waiting one does so on a tap. */
export default function UnsentBubble({entry, onEdit}: Props): ReactElement {
  const {t} = useTranslation();
  const outbox = useOutbox();
  const status = getDeliveryStatus(entry, useIsOnline());
  const {sequence, payload, refusal} = entry;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [
    payload.messageId,
  ]);
  const isWaiting = status === 'waiting';
  return (
    <Column gap="xs">
      <Bubble
        isOwn
        onPress={isWaiting ? () => setIsExpanded(!isExpanded) : undefined}>
        <BubbleText
          text={payload.text}
          timestamp={entry.createdAt}
          status={status}
        />
      </Bubble>
      {(refusal !== null || (isWaiting && isExpanded)) && (
        <Column gap="xs" style={styles.actions}>
          <ErrorText refusal={refusal} />
          <Row gap="xs" isWrapping justify="flex-end">
            <Button
              variant="text"
              size="small"
              label={t('messages.message.discard')}
              onPress={() => outbox.discard(sequence)}
            />
            {onEdit && (
              <Button
                variant="text"
                size="small"
                label={t('common.edit')}
                onPress={() => onEdit(entry)}
              />
            )}
            {refusal && (
              <Button
                variant="secondary"
                size="small"
                label={t('common.retry')}
                onPress={() => outbox.retry(sequence)}
              />
            )}
          </Row>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: {alignSelf: 'flex-end', maxWidth: '90%'},
});
