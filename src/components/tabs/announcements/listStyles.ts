import {StyleSheet} from 'react-native';
import {spacing} from '../../../styles/tokens';

export const listStyles = StyleSheet.create({
  content: {paddingTop: spacing.md},
  card: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
});
