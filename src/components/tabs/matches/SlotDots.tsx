import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {listSlots} from '../../../../domain/matches/slots';
import type {Match} from '../../../../domain/matches/types';
import {colors, radii, sizes, spacing} from '../../../styles/tokens';
import Row from '../../ui/Row';

const DOT_SIZE = 9;
const DOTS_PER_LINE = 5;

export default function SlotDots({match}: {match: Match}): ReactElement {
  return (
    <Row aria-hidden isWrapping gap="xs" justify="flex-end" style={styles.dots}>
      {listSlots(match).map((slot, index) => (
        <View
          key={index}
          style={[styles.dot, slot === 'taken' ? styles.taken : styles.open]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: {maxWidth: DOTS_PER_LINE * (DOT_SIZE + spacing.xs), rowGap: spacing.xs},
  dot: {width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.round},
  taken: {backgroundColor: colors.outline},
  open: {borderWidth: sizes.outline, borderColor: colors.accent},
});
