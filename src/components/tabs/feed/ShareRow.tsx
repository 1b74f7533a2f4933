import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ShareListItem} from '../../../../domain/feed/types';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import Column from '../../ui/Column';
import Typography from '../../ui/Typography';
import ShareMedia from '../media/ShareMedia';
import HiddenNotice from '../moderation/HiddenNotice';
import ShareAuthor from './ShareAuthor';
import ShareReactions from './ShareReactions';

interface Props {
  item: ShareListItem;
  onOpenMenu(item: ShareListItem): void;
  onPressComments(shareId: string): void;
}

function ShareRow({item, onOpenMenu, onPressComments}: Props): ReactElement {
  const {share} = item;
  return (
    <Column
      testID="share-row"
      gap="xs"
      style={[commonStyles.borderBottom, styles.row]}>
      <ShareAuthor item={item} onOpenMenu={() => onOpenMenu(item)} />
      <Column>
        {share.hidden && (
          <HiddenNotice target={{targetType: 'share', targetId: share.id}} />
        )}
        {share.text !== '' && (
          <Typography color="body">{share.text}</Typography>
        )}
        <ShareMedia share={share} />
      </Column>
      <ShareReactions
        item={item}
        onPressComments={() => onPressComments(share.id)}
      />
    </Column>
  );
}

export default memo(ShareRow);

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
