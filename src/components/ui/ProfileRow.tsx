import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {commonStyles} from '../../styles/commonStyles';
import {spacing, avatarSizes} from '../../styles/tokens';
import {formatRole, joinDetails} from '../../utils/formatProfile';
import Avatar from './Avatar';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';
import TrailingRow from './TrailingRow';
import Typography from './Typography';

interface Props {
  profile: ProfileSummary;
  /** Defaults to the main position and the city. */
  subtitle?: string;
  avatarSize?: keyof typeof avatarSizes;
  trailing?: ReactNode;
  onPress?(): void;
}

/** A player's or club's avatar, name and subtitle. Its container sets the padding. */
export default function ProfileRow({
  profile,
  subtitle = joinDetails(formatRole(profile), profile.city),
  avatarSize = 'row',
  trailing,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const content = (
    <>
      <Avatar profile={profile} size={avatarSize} />
      <View style={commonStyles.fill}>
        <Row gap="xs">
          <Typography
            variant="bodyStrong"
            numberOfLines={1}
            style={commonStyles.shrink}>
            {profile.displayName}
          </Typography>
          {profile.isVerified && (
            <View accessible role="img" aria-label={t('common.verifiedClub')}>
              <Icon glyph={BadgeCheck} size="inline" color="accent" isBold />
            </View>
          )}
        </Row>
        <Typography variant="meta" color="muted" numberOfLines={2}>
          {subtitle}
        </Typography>
      </View>
    </>
  );
  return (
    <TrailingRow
      trailing={trailing}
      leadingWidth={avatarSizes[avatarSize] + spacing.md}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.identity}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.identity}>{content}</View>
      )}
    </TrailingRow>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
