import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../styles/tokens';
import Icon, {type IconGlyph} from './Icon';
import Row from './Row';
import Typography from './Typography';

const TONES = {
  neutral: {background: 'raised', foreground: 'body'},
  accent: {background: 'accentWash', foreground: 'accent'},
  danger: {background: 'danger', foreground: 'canvas'},
} as const;

interface Props {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconGlyph;
}

export default function Tag({
  label,
  tone = 'neutral',
  icon,
}: Props): ReactElement {
  const {background, foreground} = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, {backgroundColor: colors[background]}]}>
      {icon && <Icon glyph={icon} size="small" color={foreground} />}
      <Typography variant="captionStrong" color={foreground}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: sizes.tag,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tag,
  },
});
