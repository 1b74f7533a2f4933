import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/tokens';
import Row from './Row';

/** Lays buttons side by side. A button whose label does not fit moves to the next line. */
export default function ButtonRow({children}: PropsWithChildren): ReactElement {
  const isPair = Children.toArray(children).length === 2;
  return (
    <Row isWrapping style={styles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.cell, isPair && styles.pairCell]}>
              {child}
            </View>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: spacing.sm},
  cell: {flexGrow: 1, flexShrink: 1},
  pairCell: {minWidth: '42%'},
});
