import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import {useNow} from '../../../hooks/core/useNow';
import type {Chat} from '../../../hooks/messages/useConversation';
import {commonStyles} from '../../../styles/commonStyles';
import {formatChatTitle} from '../../../utils/formatChat';
import {formatRole, joinDetails} from '../../../utils/formatProfile';
import {formatDay} from '../../../utils/formatTime';
import Header from '../../ui/Header';
import IconButton from '../../ui/IconButton';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';
import ChatAvatar from './ChatAvatar';
import MembersSheet from './MembersSheet';
import ParticipantMenu from './ParticipantMenu';

export default function ConversationHeader({chat}: {chat: Chat}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const sheet = useDisclosure();
  const {conversation, others, match} = chat;
  const isGroup = conversation.kind === 'match';
  const partner = isGroup ? undefined : others[0];
  const profile = partner?.profile;
  const subtitle = isGroup
    ? joinDetails(
        match && formatDay(match.startsAt, now),
        t('messages.chat.memberCount', {count: conversation.memberIds.length}),
      )
    : joinDetails(
        profile?.isMinor && t('common.minor'),
        profile &&
          (profile.isVerified ? t('common.verifiedClub') : formatRole(profile)),
        profile?.city,
      );
  return (
    <View style={commonStyles.borderBottom}>
      <Header
        actions={
          isGroup ? (
            <IconButton
              icon={UsersRound}
              label={t('messages.chat.members')}
              onPress={sheet.open}
            />
          ) : (
            partner && (
              <IconButton
                icon={Ellipsis}
                label={t('common.more')}
                onPress={sheet.open}
              />
            )
          )
        }>
        <Row gap="md">
          <ChatAvatar view={chat} size="feed" />
          <View style={commonStyles.fill}>
            <Typography role="heading" variant="heading" numberOfLines={2}>
              {formatChatTitle(chat)}
            </Typography>
            {subtitle !== '' && (
              <Typography variant="caption" color="muted" numberOfLines={1}>
                {subtitle}
              </Typography>
            )}
          </View>
        </Row>
      </Header>
      {isGroup && <MembersSheet chat={chat} sheet={sheet} />}
      {partner && (
        <ParticipantMenu
          menu={sheet}
          participant={partner}
          reportTarget={{
            targetType: profile?.kind === 'club' ? 'club' : 'profile',
            targetId: partner.userId,
          }}
        />
      )}
    </View>
  );
}
