import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {sizes, spacing} from '../../styles/tokens';
import Row from './Row';
import Typography from './Typography';

interface Props {
  title: string;
  actions?: ReactNode;
}

/** The header of a tab's root screen. */
export default function TabHeader({title, actions}: Props): ReactElement {
  return (
    <Row gap="none" style={styles.header}>
      <Typography
        role="heading"
        variant="title"
        numberOfLines={1}
        style={commonStyles.fill}>
        {title}
      </Typography>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
});
