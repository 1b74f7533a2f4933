import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isConfirmationOpen,
  isUpcoming,
} from '../../../../domain/matches/schedule';
import type {MatchView} from '../../../hooks/matches/useMatch';
import {
  useMatchCommand,
  useMatchConfirmation,
} from '../../../hooks/matches/useMatchActions';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Card from '../../ui/Card';
import InfoCard from '../../ui/InfoCard';
import SectionHeading from '../../ui/SectionHeading';

const STATUS_ICONS = {
  approved: CircleCheck,
  pending: Clock,
  reserve: Clock,
  invited: MailOpen,
  declined: CircleX,
};

/** The state of the player's own response, or the question "Still coming?". */
export default function PlayerStatus({
  view,
  now,
}: {
  view: MatchView;
  now: number;
}): ReactElement | null {
  const {t} = useTranslation();
  const confirm = useMatchCommand('confirmAttendance');
  const withdraw = useMatchCommand('withdrawResponse');
  const runIfConfirmed = useMatchConfirmation();
  const {match, relation, response} = view;
  if (
    relation === null ||
    relation === 'organiser' ||
    relation === 'withdrawn' ||
    !isUpcoming(match, now)
  ) {
    return null;
  }

  if (
    response?.state === 'approved' &&
    !response.isConfirmed &&
    isConfirmationOpen(match, now)
  ) {
    return (
      <Card isPadded>
        <SectionHeading title={t('matches.attendance.question')} />
        <ButtonRow>
          <Button
            variant="secondary"
            size="small"
            label={t('matches.attendance.no')}
            isLoading={withdraw.isPending}
            onPress={() =>
              runIfConfirmed('withdraw', () =>
                withdraw.run({matchId: match.id}),
              )
            }
          />
          <Button
            size="small"
            label={t('matches.attendance.yes')}
            isLoading={confirm.isPending}
            onPress={() => confirm.run({matchId: match.id})}
          />
        </ButtonRow>
      </Card>
    );
  }

  const status =
    relation === 'pending' && match.state === 'full' ? 'reserve' : relation;
  return (
    <InfoCard
      icon={STATUS_ICONS[status]}
      iconColor={status === 'declined' ? 'muted' : 'accent'}
      title={t(`matches.relations.${status}`)}
      message={t(`matches.statusHints.${status}`)}
    />
  );
}
