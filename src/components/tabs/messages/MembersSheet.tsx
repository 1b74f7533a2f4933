import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import type {Disclosure} from '../../../hooks/core/useDisclosure';
import type {Chat} from '../../../hooks/messages/useConversation';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {findParticipant} from '../../../utils/formatChat';
import ProfileRow from '../../ui/ProfileRow';
import Sheet from '../../ui/Sheet';

interface Props {
  chat: Chat;
  sheet: Disclosure;
}

export default function MembersSheet({chat, sheet}: Props): ReactElement {
  const {t} = useTranslation();
  const ownProfile = useOwnProfile();
  const openProfile = useOpenProfile();
  const selectedProfile = useRef<ProfileSummary | null>(null);
  const profiles = chat.conversation.memberIds.flatMap(
    userId => findParticipant(chat, userId)?.profile ?? [],
  );
  const openSelectedProfile = (): void => {
    if (selectedProfile.current) {
      openProfile(selectedProfile.current);
      selectedProfile.current = null;
    }
  };
  return (
    <Sheet
      title={t('messages.chat.members')}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      onHidden={openSelectedProfile}>
      <ProfileRow profile={ownProfile} subtitle={t('messages.you')} />
      {profiles.map(profile => (
        <ProfileRow
          key={profile.userId}
          profile={profile}
          onPress={() => {
            selectedProfile.current = profile;
            sheet.close();
          }}
        />
      ))}
    </Sheet>
  );
}
