import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import {useGivenEndorsement} from '../../../hooks/endorsements/useEndorsements';
import {useActiveProfile} from '../../../hooks/profiles/useActiveProfile';
import Button from '../../ui/Button';
import EndorseSheet from './EndorseSheet';

/** Renders nothing for a visitor, a club's page or one's own profile. It is disabled for an unverified club. */
export default function EndorseButton({
  profile,
}: {
  profile: ProfileSummary;
}): ReactElement | null {
  const {t} = useTranslation();
  const viewer = useActiveProfile();
  const sheet = useDisclosure();
  const isOtherPlayer =
    viewer !== null &&
    viewer.userId !== profile.userId &&
    profile.kind === 'player';
  const canEndorse =
    isOtherPlayer && (viewer.kind === 'player' || viewer.isVerified);
  const given = useGivenEndorsement(canEndorse ? profile.userId : null);
  if (!isOtherPlayer) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        label={t(
          given.data?.attributes.length
            ? 'endorsements.endorsed'
            : 'endorsements.endorse',
        )}
        isDisabled={!canEndorse}
        onPress={sheet.open}
      />
      <EndorseSheet
        key={profile.userId}
        profile={profile}
        given={given}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
