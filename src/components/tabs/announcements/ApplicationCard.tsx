import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {canTransition} from '../../../../domain/announcements/stateMachine';
import type {ApplicationItem} from '../../../../domain/announcements/types';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import {joinDetails} from '../../../utils/formatProfile';
import {formatElapsedTime} from '../../../utils/formatTime';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import ProfileRow from '../../ui/ProfileRow';
import TrailingRow from '../../ui/TrailingRow';
import Typography from '../../ui/Typography';
import ApplicationProgress from './ApplicationProgress';
import ApplicationTag from './ApplicationTag';
import ApplicationTimeline from './ApplicationTimeline';
import {listStyles} from './listStyles';
import OfferActions from './OfferActions';
import OfferDetails from './OfferDetails';
import WithdrawButton from './WithdrawButton';

export default function ApplicationCard({
  item,
}: {
  item: ApplicationItem;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {application, club, position, city} = item;
  const {id, announcementId, state, lastEvent, offer} = application;
  const hasRejectionCause = lastEvent === 'close' || lastEvent === 'decline';
  const canAccept = canTransition(application, 'accept');
  const canWithdraw = canTransition(application, 'withdraw');
  return (
    <Card style={listStyles.card}>
      <Column gap="md" style={commonStyles.padded}>
        <ProfileRow
          profile={club}
          subtitle={joinDetails(
            t(`common.positions.${position}`),
            hasRejectionCause ? t(`announcements.events.${lastEvent}`) : city,
          )}
          trailing={<ApplicationTag state={state} />}
          onPress={() => navigation.navigate('Announcement', {announcementId})}
        />
        {canWithdraw && (
          <ApplicationProgress
            currentStage={state === 'shortlisted' ? 'shortlist' : 'application'}
          />
        )}
        {canAccept && <ApplicationTimeline application={application} />}
        {offer && state !== 'rejected' && <OfferDetails offer={offer} />}
        {canAccept && <OfferActions key={id} applicationId={id} />}
      </Column>
      {canWithdraw && (
        <TrailingRow
          trailing={
            <WithdrawButton key={id} variant="text" applicationId={id} />
          }
          style={[commonStyles.borderTop, styles.footer]}>
          <Typography variant="meta" color="muted" style={styles.updatedAt}>
            {t('announcements.updated', {
              time: formatElapsedTime(application.updatedAt, Date.now()),
            })}
          </Typography>
        </TrailingRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    rowGap: spacing.none,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  updatedAt: {paddingVertical: spacing.sm},
});
