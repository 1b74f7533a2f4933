import {useRecyclingState} from '@shopify/flash-list';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChatParticipant, Message} from '../../../../domain/messages/types';
import {toTurkeyTime} from '../../../../domain/time';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {commonStyles} from '../../../styles/commonStyles';
import {formatParticipantName} from '../../../utils/formatChat';
import {joinDetails} from '../../../utils/formatProfile';
import Column from '../../ui/Column';
import Hint from '../../ui/Hint';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';
import Bubble from './Bubble';
import BubbleText from './BubbleText';
import ParticipantAvatar from './ParticipantAvatar';

interface Props {
  message: Message;
  text: string;
  sender: ChatParticipant | undefined;
  /** A group's bubbles name their sender, and fold away a blocked sender's text. */
  isInGroup: boolean;
  onSelect(message: Message): void;
}

export default function IncomingMessage({
  message,
  text,
  sender,
  isInGroup,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {isMinor} = useOwnProfile();
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [message.id]);
  const isMarker = message.hidden || message.isDeleted;

  if (isInGroup && sender?.isBlockedByViewer && !isRevealed) {
    return (
      <Row align="flex-end">
        <ParticipantAvatar profile={null} size="small" />
        <Bubble onPress={() => setIsRevealed(true)}>
          <Typography variant="meta" color="muted">
            {joinDetails(
              t('messages.message.blocked'),
              t('messages.message.reveal'),
            )}
          </Typography>
        </Bubble>
      </Row>
    );
  }
  return (
    <Column gap="xs">
      <Row align="flex-end">
        {isInGroup && (
          <ParticipantAvatar profile={sender?.profile} size="small" />
        )}
        <Bubble onPress={isMarker ? undefined : () => onSelect(message)}>
          {isInGroup ? (
            <>
              <Row gap="md" justify="space-between">
                <Typography
                  variant="captionStrong"
                  color="body"
                  numberOfLines={1}
                  style={commonStyles.shrink}>
                  {formatParticipantName(sender)}
                </Typography>
                <Typography variant="caption" color="muted">
                  {toTurkeyTime(message.createdAt)}
                </Typography>
              </Row>
              <Typography color={isMarker ? 'muted' : 'ink'}>{text}</Typography>
            </>
          ) : (
            <BubbleText
              text={text}
              isMuted={isMarker}
              timestamp={message.createdAt}
            />
          )}
        </Bubble>
      </Row>
      {message.flagged && isMinor && !isMarker && (
        <Hint icon={ShieldAlert} text={t('messages.message.flaggedForMinor')} />
      )}
    </Column>
  );
}
