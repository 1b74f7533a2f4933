import {useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import type {ShareListItem} from '../../../../domain/feed/types';
import EmptyFeed from '../../../components/tabs/feed/EmptyFeed';
import FeedDrafts from '../../../components/tabs/feed/FeedDrafts';
import FeedHeader from '../../../components/tabs/feed/FeedHeader';
import ShareList from '../../../components/tabs/feed/ShareList';
import Button from '../../../components/ui/Button';
import Screen from '../../../components/ui/Screen';
import {useCollapsingHeader} from '../../../hooks/feed/useCollapsingHeader';
import {useOrphanedFileCleanup} from '../../../hooks/feed/useDraftCleanup';
import {useFeed, useNewShares} from '../../../hooks/feed/useShareLists';
import {radii, sizes, spacing} from '../../../styles/tokens';

export default function FeedScreen(): ReactElement {
  const {t} = useTranslation();
  const feed = useFeed();
  const {hasNewShares, loadNewShares} = useNewShares(feed);
  const {headerStyle, onScroll} = useCollapsingHeader(sizes.header);
  const listRef = useRef<FlashListRef<ShareListItem>>(null);
  useScrollToTop(listRef);
  useOrphanedFileCleanup();

  const showNewShares = (): void => {
    listRef.current?.scrollToTop();
    loadNewShares();
  };
  return (
    <Screen>
      <View style={styles.content}>
        <Animated.View style={[styles.overlay, headerStyle]}>
          <FeedHeader />
          {hasNewShares && (
            <Button
              size="small"
              icon={ArrowUp}
              label={t('feed.newShares')}
              onPress={showNewShares}
              style={styles.newSharesButton}
            />
          )}
        </Animated.View>
        <ShareList
          ref={listRef}
          state={feed}
          header={<FeedDrafts />}
          emptyState={<EmptyFeed />}
          onScroll={onScroll}
          progressViewOffset={sizes.header}
          contentContainerStyle={styles.list}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, overflow: 'hidden'},
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  newSharesButton: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
  list: {paddingTop: sizes.header},
});
