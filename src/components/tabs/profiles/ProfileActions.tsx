import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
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
import MenuSheet from '../../ui/MenuSheet';
import ReportSheet from '../moderation/ReportSheet';

/** The header actions of a player's profile or a club's page. A visitor and the owner can only share. */
export default function ProfileActions({
  profile,
}: {
  profile: ProfileSummary;
}): ReactElement {
  const {t} = useTranslation();
  const viewer = useActiveProfile();
  const menu = useDisclosure();
  const reportSheet = useDisclosure();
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
          <MenuSheet
            title={profile.displayName}
            isOpen={menu.isOpen}
            onClose={menu.close}
            items={[
              rosterItem,
              {
                icon: Flag,
                label: t('common.report'),
                onPress: reportSheet.open,
              },
              blockItem,
            ]}
          />
          <ReportSheet
            target={{
              targetType: profile.kind === 'club' ? 'club' : 'profile',
              targetId: profile.userId,
            }}
            isOpen={reportSheet.isOpen}
            onClose={reportSheet.close}
          />
        </>
      )}
    </>
  );
}
