import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {useBlockMenuItem} from '../../../hooks/blocks/useBlockMenuItem';
import {useRosterMenuItem} from '../../../hooks/clubs/useRosterMenuItem';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import {useActiveProfile} from '../../../hooks/profiles/useActiveProfile';
import {useShareProfile} from '../../../hooks/profiles/useShareProfile';
import IconButton from '../../ui/IconButton';
import ReportableMenu from '../moderation/ReportableMenu';

/** The header actions of a player's profile or a club's page. A visitor and the owner can only share. */
export default function ProfileActions({
  profile,
}: {
  profile: ProfileSummary;
}): ReactElement {
  const {t} = useTranslation();
  const viewer = useActiveProfile();
  const menu = useDisclosure();
  const shareProfile = useShareProfile();
  const rosterItem = useRosterMenuItem(profile);
  const blockItem = useBlockMenuItem(profile);
  return (
    <>
      <IconButton
        icon={Share2}
        label={t('common.share')}
        onPress={() => shareProfile(profile)}
      />
      {viewer && viewer.userId !== profile.userId && (
        <>
          <IconButton
            icon={Ellipsis}
            label={t('common.more')}
            onPress={menu.open}
          />
          <ReportableMenu
            target={{
              targetType: profile.kind === 'club' ? 'club' : 'profile',
              targetId: profile.userId,
            }}
            title={profile.displayName}
            isOpen={menu.isOpen}
            onClose={menu.close}
            items={[rosterItem, blockItem]}
          />
        </>
      )}
    </>
  );
}
