import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClubCommand} from '../../../hooks/clubs/useClubCommand';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Typography from '../../ui/Typography';

/** The player's answer to a roster invitation. */
export default function InvitationActions({
  clubId,
}: {
  clubId: string;
}): ReactElement {
  const {t} = useTranslation();
  const decline = useClubCommand('declineRosterInvitation', {
    confirmation: {
      title: t('clubs.invitations.declineTitle'),
      message: t('clubs.invitations.declineMessage'),
      confirmLabel: t('clubs.invitations.decline'),
      isDestructive: true,
    },
  });
  const accept = useClubCommand('acceptRosterInvitation', {
    successMessage: t('clubs.invitations.joined'),
  });
  return (
    <>
      <Typography color="body">{t('clubs.invitations.message')}</Typography>
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          label={t('clubs.invitations.decline')}
          isLoading={decline.isPending}
          isDisabled={accept.isPending}
          onPress={() => decline.run({clubId})}
        />
        <Button
          size="small"
          label={t('clubs.invitations.accept')}
          isLoading={accept.isPending}
          isDisabled={decline.isPending}
          onPress={() => accept.run({clubId})}
        />
      </ButtonRow>
    </>
  );
}
