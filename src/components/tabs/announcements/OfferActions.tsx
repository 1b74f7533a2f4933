import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {useEndApplication} from '../../../hooks/announcements/useEndApplication';
import {useClubCommand} from '../../../hooks/clubs/useClubCommand';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Hint from '../../ui/Hint';

/** The player's answer to an offer. */
export default function OfferActions({
  applicationId,
}: {
  applicationId: string;
}): ReactElement {
  const {t} = useTranslation();
  const {isMinor} = useOwnProfile();
  const decline = useEndApplication('decline');
  const accept = useClubCommand('acceptOffer', {
    successMessage: t('clubs.invitations.joined'),
  });
  return (
    <>
      {isMinor && (
        <Hint icon={ShieldCheck} text={t('announcements.offer.guardianTold')} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          label={t('announcements.actions.decline')}
          isLoading={decline.isPending}
          isDisabled={accept.isPending}
          onPress={() => decline.run({applicationId})}
        />
        <Button
          size="small"
          label={t('announcements.actions.accept')}
          isLoading={accept.isPending}
          isDisabled={decline.isPending}
          onPress={() => accept.run({applicationId})}
        />
      </ButtonRow>
    </>
  );
}
