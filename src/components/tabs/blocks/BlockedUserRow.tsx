import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BlockedUser} from '../../../../domain/blocks/types';
import type {BlockTarget} from '../../../hooks/blocks/useBlocks';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing, avatarSizes} from '../../../styles/tokens';
import {formatParticipantName} from '../../../utils/formatChat';
import {formatDay} from '../../../utils/formatTime';
import Button from '../../ui/Button';
import Row from '../../ui/Row';
import TrailingRow from '../../ui/TrailingRow';
import Typography from '../../ui/Typography';
import ParticipantAvatar from '../messages/ParticipantAvatar';

interface Props {
  user: BlockedUser;
  now: number;
  onUnblock(target: BlockTarget): void;
}

export default function BlockedUserRow({
  user,
  now,
  onUnblock,
}: Props): ReactElement {
  const {t} = useTranslation();
  const displayName = formatParticipantName(user);
  return (
    <TrailingRow
      leadingWidth={avatarSizes.row + spacing.md}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t('blocks.unblock')}
          accessibilityLabel={`${t('blocks.unblock')}: ${displayName}`}
          onPress={() => onUnblock({userId: user.userId, displayName})}
        />
      }
      style={[styles.row, commonStyles.borderBottom]}>
      <Row gap="md">
        <ParticipantAvatar profile={user.profile} size="row" />
        <View style={commonStyles.fill}>
          <Typography variant="bodyStrong" numberOfLines={1}>
            {displayName}
          </Typography>
          <Typography variant="meta" color="muted">
            {t('blocks.blockedOn', {day: formatDay(user.blockedAt, now)})}
          </Typography>
        </View>
      </Row>
    </TrailingRow>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
