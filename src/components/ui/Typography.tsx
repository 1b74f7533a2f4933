import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {
  colors,
  textStyles,
  type ColorName,
  type TextVariant,
} from '../../styles/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export default function Typography({
  variant = 'body',
  color = 'ink',
  align,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      {...textProps}
      style={[
        textStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
}
