import type {ReactElement} from 'react';
import {commonStyles} from '../../styles/commonStyles';
import type {ColorName} from '../../styles/tokens';
import Icon, {type IconGlyph} from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: IconGlyph;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color,
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={commonStyles.center}>
      <Icon glyph={icon} size="bar" color={color} />
    </Touchable>
  );
}
