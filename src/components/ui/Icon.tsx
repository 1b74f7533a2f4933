import type Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {colors, iconSizes, type ColorName} from '../../styles/tokens';

export type IconGlyph = typeof Check;

interface Props {
  glyph: IconGlyph;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  isBold?: boolean;
  isFilled?: boolean;
}

export default function Icon({
  glyph: Glyph,
  size = 'row',
  color = 'ink',
  isBold = false,
  isFilled = false,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Glyph
        size={iconSizes[size]}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={isBold ? 2.3 : 1.8}
      />
    </View>
  );
}
