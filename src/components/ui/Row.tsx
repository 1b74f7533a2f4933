import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {spacing, type SpacingName} from '../../styles/tokens';

interface Props extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

export default function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping = false,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        {columnGap: spacing[gap], alignItems: align, justifyContent: justify},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
});
