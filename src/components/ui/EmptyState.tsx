import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../styles/tokens';
import Column from './Column';
import type {IconGlyph} from './Icon';
import IconCircle from './IconCircle';
import Typography from './Typography';

interface Props {
  icon: IconGlyph;
  title: string;
  message?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconCircle icon={icon} size="profile" />
      <Column gap="xs">
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        {message !== undefined && (
          <Typography color="muted" align="center">
            {message}
          </Typography>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: 2 * spacing.xxl,
  },
});
