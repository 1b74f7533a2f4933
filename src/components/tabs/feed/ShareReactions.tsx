import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ShareListItem} from '../../../../domain/feed/types';
import {useAccountPhase} from '../../../hooks/accounts/useAccount';
import {useFeedback} from '../../../hooks/core/useFeedback';
import {useIsOnline} from '../../../hooks/core/useIsOnline';
import {useLike} from '../../../hooks/feed/useLike';
import {joinDetails} from '../../../utils/formatProfile';
import Row from '../../ui/Row';
import ReactionPill from './ReactionPill';

interface Props {
  item: ShareListItem;
  onPressComments(): void;
}

export default function ShareReactions({
  item,
  onPressComments,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const isActive = useAccountPhase() === 'active';
  const isOnline = useIsOnline();
  const {isLiked, likeCount, isUnsent, toggleLike} = useLike(item);
  const {commentCount} = item.share;
  const isWaiting = isUnsent && !isOnline;
  const explainAccountRequirement = (): void =>
    showToast(t('feed.accountRequired'));
  return (
    <Row isWrapping>
      <ReactionPill
        icon={Heart}
        label={likeCount > 0 ? String(likeCount) : t('feed.like')}
        accessibilityLabel={joinDetails(
          t('feed.like'),
          t('feed.likeCount', {count: likeCount}),
          isWaiting && t('feed.draft.waiting'),
        )}
        isSelected={isLiked}
        trailingIcon={isWaiting ? Clock : undefined}
        onPress={isActive ? toggleLike : explainAccountRequirement}
      />
      <ReactionPill
        icon={MessageSquare}
        label={
          commentCount > 0
            ? t('feed.commentCount', {count: commentCount})
            : t('feed.comment')
        }
        onPress={isActive ? onPressComments : explainAccountRequirement}
      />
    </Row>
  );
}
