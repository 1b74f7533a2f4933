import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {getInitials} from '../../../domain/text';
import {commonStyles} from '../../styles/commonStyles';
import {avatarSizes, colors, radii, sizes} from '../../styles/tokens';
import MediaImage from './MediaImage';
import Typography from './Typography';

const INITIALS_SCALE = 0.42;

interface Props {
  profile: Pick<ProfileSummary, 'displayName' | 'photoUrl'>;
  size?: keyof typeof avatarSizes;
}

export default function Avatar({profile, size = 'row'}: Props): ReactElement {
  const diameter = avatarSizes[size];
  return (
    <View
      aria-hidden
      style={[
        commonStyles.center,
        styles.avatar,
        {width: diameter, height: diameter},
      ]}>
      <Typography
        variant="figure"
        allowFontScaling={false}
        style={{
          fontSize: diameter * INITIALS_SCALE,
          lineHeight: diameter * 0.6,
        }}>
        {getInitials(profile.displayName)}
      </Typography>
      {profile.photoUrl ? <MediaImage url={profile.photoUrl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    overflow: 'hidden',
    borderWidth: sizes.hairline,
    borderColor: colors.track,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});
