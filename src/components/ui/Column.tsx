import type {ReactElement} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';
import {spacing, type SpacingName} from '../../styles/tokens';

interface Props extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
}

export default function Column({
  gap = 'sm',
  align,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[{gap: spacing[gap], alignItems: align}, style]}
    />
  );
}
