import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../styles/tokens';
import Column from './Column';

/** The main actions under a screen's or a sheet's scrolling content. */
export default function Footer({children}: PropsWithChildren): ReactElement {
  return <Column style={styles.footer}>{children}</Column>;
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
