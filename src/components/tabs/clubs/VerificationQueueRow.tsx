import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {VerificationQueueItem} from '../../../../domain/clubs/types';
import {isOverdue} from '../../../../domain/moderation/cases';
import {useClubCommand} from '../../../hooks/clubs/useClubCommand';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, spacing, avatarSizes} from '../../../styles/tokens';
import {joinDetails} from '../../../utils/formatProfile';
import {formatElapsedTime} from '../../../utils/formatTime';
import Avatar from '../../ui/Avatar';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import TrailingRow from '../../ui/TrailingRow';
import Typography from '../../ui/Typography';
import DeadlineTag from '../moderation/DeadlineTag';
import DocumentLinks from './DocumentLinks';
import RejectionSheet from './RejectionSheet';

interface Props {
  item: VerificationQueueItem;
  now: number;
}

/** The name is never truncated, because the moderator compares it with the documents. */
export default function VerificationQueueRow({
  item: {request, club},
  now,
}: Props): ReactElement {
  const {t} = useTranslation();
  const rejectionSheet = useDisclosure();
  const {clubId, submittedAt, dueAt} = request;
  const name = club.displayName;
  const approve = useClubCommand('approveVerification', {
    successMessage: t('clubs.queue.approve.done'),
    confirmation: {
      title: t('clubs.queue.approve.title', {name}),
      message: t('clubs.queue.approve.message'),
      confirmLabel: t('clubs.queue.approve.action'),
    },
  });
  return (
    <Column
      role="group"
      aria-label={name}
      style={[
        commonStyles.padded,
        commonStyles.borderBottom,
        isOverdue(request, now) && styles.overdue,
      ]}>
      <TrailingRow
        leadingWidth={avatarSizes.row + spacing.md}
        trailing={<DeadlineTag dueAt={dueAt} now={now} />}>
        <Row gap="md">
          <Avatar profile={club} />
          <Column gap="none" style={commonStyles.fill}>
            <Typography variant="bodyStrong">{name}</Typography>
            <Typography variant="meta" color="muted">
              {joinDetails(club.city, formatElapsedTime(submittedAt, now))}
            </Typography>
          </Column>
        </Row>
      </TrailingRow>
      <DocumentLinks urls={request.docUrls} />
      <ButtonRow>
        <Button
          variant="outline"
          size="small"
          label={t('clubs.queue.reject.action')}
          accessibilityLabel={`${t('clubs.queue.reject.action')}: ${name}`}
          isDisabled={approve.isPending}
          onPress={rejectionSheet.open}
        />
        <Button
          size="small"
          label={t('clubs.queue.approve.action')}
          accessibilityLabel={`${t('clubs.queue.approve.action')}: ${name}`}
          isLoading={approve.isPending}
          onPress={() => approve.run({clubId, submittedAt})}
        />
      </ButtonRow>
      <RejectionSheet
        request={request}
        isOpen={rejectionSheet.isOpen}
        onClose={rejectionSheet.close}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  overdue: {backgroundColor: colors.dangerWash},
});
