import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RosterStatus} from '../../../../domain/clubs/types';
import {useLeaveRoster} from '../../../hooks/clubs/useRosterActions';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import TrailingRow from '../../ui/TrailingRow';
import Typography from '../../ui/Typography';
import InvitationActions from './InvitationActions';

interface Props {
  clubId: string;
  status: Exclude<RosterStatus, 'none'>;
}

export default function MembershipCard({clubId, status}: Props): ReactElement {
  const {t} = useTranslation();
  const leave = useLeaveRoster();
  return (
    <Card isPadded>
      {status === 'invited' ? (
        <InvitationActions clubId={clubId} />
      ) : (
        <TrailingRow
          trailing={
            <Button
              variant="secondary"
              size="small"
              label={t('clubs.roster.leave.action')}
              isLoading={leave.isPending}
              onPress={() => leave.run({clubId})}
            />
          }>
          <Typography variant="bodyStrong">
            {t('clubs.roster.member')}
          </Typography>
        </TrailingRow>
      )}
    </Card>
  );
}
