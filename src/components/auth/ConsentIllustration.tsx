import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {colors, spacing} from '../../styles/tokens';
import Avatar from '../ui/Avatar';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';

/** A pass from the player to the guardian. */
export default function ConsentIllustration({
  profile,
}: {
  profile: ProfileSummary;
}): ReactElement {
  return (
    <Row aria-hidden gap="md" justify="center" style={styles.row}>
      <Avatar profile={profile} size="profile" />
      <Svg
        width={116}
        height={72}
        fill="none"
        strokeWidth={3}
        strokeLinecap="round">
        <Path d="M4 40Q34 12 66 15" stroke={colors.ink} />
        <Circle cx={82} cy={19} r={9} fill={colors.accent} />
        <Path
          d="M98 27q8 5 15 13"
          stroke={colors.muted}
          strokeDasharray="0.1 8.5"
        />
      </Svg>
      <IconCircle icon={ShieldCheck} size="profile" isDashed />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {marginTop: 2 * spacing.xxl, marginBottom: spacing.sm},
});
