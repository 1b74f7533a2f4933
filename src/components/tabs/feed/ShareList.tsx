import {useNavigation} from '@react-navigation/native';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useCallback, type ReactElement, type Ref} from 'react';
import type {ShareListItem} from '../../../../domain/feed/types';
import {useClipAutoplay} from '../../../hooks/feed/useClipAutoplay';
import {useItemMenu} from '../../../hooks/feed/useItemMenu';
import type {ShareListState} from '../../../hooks/feed/useShareLists';
import PagedList from '../../ui/PagedList';
import ShareMenu from './ShareMenu';
import ShareRow from './ShareRow';

interface Props extends Pick<
  FlashListProps<ShareListItem>,
  'onScroll' | 'contentContainerStyle' | 'progressViewOffset'
> {
  state: ShareListState;
  header?: ReactElement;
  emptyState: ReactElement;
  ref?: Ref<FlashListRef<ShareListItem>>;
}

export default function ShareList({
  state,
  header,
  ...listProps
}: Props): ReactElement {
  const navigation = useNavigation();
  const {open: openMenu, ...menu} = useItemMenu<ShareListItem>();
  const viewabilityProps = useClipAutoplay(state.data);
  const openComments = useCallback(
    (shareId: string) => navigation.navigate('Comments', {shareId}),
    [navigation],
  );
  const renderItem = useCallback(
    ({item}: {item: ShareListItem}) => (
      <ShareRow
        item={item}
        onOpenMenu={openMenu}
        onPressComments={openComments}
      />
    ),
    [openMenu, openComments],
  );
  return (
    <>
      <PagedList
        {...listProps}
        {...viewabilityProps}
        state={state}
        ListHeaderComponent={header}
        keyExtractor={({share}) => share.id}
        getItemType={({share}) => share.kind}
        renderItem={renderItem}
        onEndReachedThreshold={1}
      />
      {menu.item && (
        <ShareMenu
          key={menu.item.share.id}
          share={menu.item.share}
          isOpen={menu.isOpen}
          onClose={menu.close}
        />
      )}
    </>
  );
}
