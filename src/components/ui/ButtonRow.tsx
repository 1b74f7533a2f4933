import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/tokens';
import Row from './Row';

/** The percentage of the row's width that the buttons divide. The rest is left for the gaps. */
const BUTTONS_WIDTH_PERCENT = 93;

/** Lays buttons side by side. A button whose label does not fit moves to the next line. */
export default function ButtonRow({children}: PropsWithChildren): ReactElement {
  const buttonCount = Children.toArray(children).length;
  const minWidth = `${BUTTONS_WIDTH_PERCENT / buttonCount}%` as const;
  return (
    <Row isWrapping style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, {minWidth}]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: spacing.sm},
  cell: {flexGrow: 1, flexShrink: 1},
});
