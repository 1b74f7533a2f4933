import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {EndorsementReview} from '../../../../domain/endorsements/types';
import {useReviewEndorsement} from '../../../hooks/endorsements/useEndorsements';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {commonStyles} from '../../../styles/commonStyles';
import {formatAttributes, formatWeight} from '../../../utils/formatPoints';
import {formatDayAndTime} from '../../../utils/formatTime';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Column from '../../ui/Column';
import ProfileRow from '../../ui/ProfileRow';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';

interface Props {
  review: EndorsementReview;
  now: number;
}

export default function ReviewRow({review, now}: Props): ReactElement {
  const {t} = useTranslation();
  const openProfile = useOpenProfile();
  const {run, isPending} = useReviewEndorsement();
  const facts = [
    {
      label: t('endorsements.queue.accountAge'),
      value: t('endorsements.queue.days', {count: review.accountAgeDays}),
    },
    {label: t('endorsements.queue.weight'), value: formatWeight(review.weight)},
    {
      label: t('endorsements.queue.time'),
      value: formatDayAndTime(review.createdAt, now),
    },
  ];
  return (
    <Column gap="md" style={[commonStyles.padded, commonStyles.borderTop]}>
      <Typography variant="metaStrong" color="body">
        {t(`endorsements.queue.reasons.${review.voidReason}`)}
      </Typography>
      <ProfileRow
        profile={review.player}
        subtitle={formatAttributes(review.attributes)}
        onPress={() => openProfile(review.player)}
      />
      <Row gap="xxl" isWrapping>
        {facts.map(({label, value}) => (
          <View key={label} accessible>
            <Typography variant="caption" color="muted">
              {label}
            </Typography>
            <Typography variant="smallFigure">{value}</Typography>
          </View>
        ))}
      </Row>
      <ButtonRow>
        {(['discard', 'release'] as const).map(decision => (
          <Button
            key={decision}
            variant={decision === 'release' ? 'primary' : 'secondary'}
            size="small"
            label={t(`endorsements.queue.${decision}`)}
            accessibilityLabel={`${t(`endorsements.queue.${decision}`)}: ${review.player.displayName}`}
            isDisabled={isPending}
            onPress={() => run({endorsementId: review.id, decision})}
          />
        ))}
      </ButtonRow>
    </Column>
  );
}
