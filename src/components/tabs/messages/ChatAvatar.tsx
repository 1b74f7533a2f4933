import Shirt from 'lucide-react-native/icons/shirt';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ConversationView} from '../../../../domain/messages/types';
import {commonStyles} from '../../../styles/commonStyles';
import {avatarSizes, colors, radii} from '../../../styles/tokens';
import Icon from '../../ui/Icon';
import ParticipantAvatar from './ParticipantAvatar';

interface Props {
  view: ConversationView;
  size: keyof typeof avatarSizes;
}

export default function ChatAvatar({view, size}: Props): ReactElement {
  if (view.conversation.kind === 'direct') {
    return <ParticipantAvatar profile={view.others[0]?.profile} size={size} />;
  }
  return (
    <View
      style={[commonStyles.center, styles.tile, {width: avatarSizes[size]}]}>
      <Icon glyph={Shirt} color="body" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
});
