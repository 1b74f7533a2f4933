import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, spacing} from '../../../styles/tokens';
import Avatar from '../../ui/Avatar';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';

interface Props {
  author: ProfileSummary;
  text: string;
  timeLabel?: string;
  trailing?: ReactNode;
  /** Shown under the bubble. */
  children?: ReactNode;
}

export default function CommentBubble({
  author,
  text,
  timeLabel,
  trailing,
  children,
}: Props): ReactElement {
  const openProfile = useOpenProfile();
  return (
    <Row gap="xs" align="flex-start" style={styles.row}>
      <Touchable
        aria-label={author.displayName}
        onPress={() => openProfile(author)}>
        <Avatar profile={author} size="feed" />
      </Touchable>
      <Column style={commonStyles.fill}>
        <View style={styles.bubble}>
          <Row isWrapping>
            <Typography
              variant="metaStrong"
              numberOfLines={1}
              style={commonStyles.shrink}>
              {author.displayName}
            </Typography>
            <Typography variant="caption" color="muted">
              {timeLabel}
            </Typography>
          </Row>
          <Typography color="body">{text}</Typography>
        </View>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
  },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
