import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../../hooks/core/useIsLargeText';
import {spacing} from '../../../styles/tokens';

/** Lays its children out in three equal columns, or two with large text. */
export default function TileGrid({children}: PropsWithChildren): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, isLargeText && styles.wideCell]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {width: '33.33%', padding: spacing.xs},
  wideCell: {width: '50%'},
});
