import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChatParticipant} from '../../../../domain/messages/types';
import type {ReportTarget} from '../../../../domain/moderation/types';
import {useBlockMenuItem} from '../../../hooks/blocks/useBlockMenuItem';
import {type Disclosure} from '../../../hooks/core/useDisclosure';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {formatParticipantName} from '../../../utils/formatChat';
import ReportableMenu from '../moderation/ReportableMenu';

interface Props {
  menu: Disclosure;
  participant: ChatParticipant;
  /** The participant's profile, or one of their messages. */
  reportTarget: ReportTarget;
}

export default function ParticipantMenu({
  menu,
  participant,
  reportTarget,
}: Props): ReactElement {
  const {t} = useTranslation();
  const openProfile = useOpenProfile();
  const {userId, profile} = participant;
  const displayName = formatParticipantName(participant);
  const blockItem = useBlockMenuItem({userId, displayName});
  return (
    <ReportableMenu
      target={reportTarget}
      title={displayName}
      isOpen={menu.isOpen}
      onClose={menu.close}
      items={[
        profile !== null && {
          icon: UserRound,
          label: t('messages.chat.viewProfile'),
          onPress: () => openProfile(profile),
        },
        blockItem,
      ]}
    />
  );
}
