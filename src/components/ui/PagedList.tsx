import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useState, type ReactElement, type Ref} from 'react';
import {RefreshControl} from 'react-native';
import type {PagedResourceState} from '../../hooks/core/useResource';
import {colors} from '../../styles/tokens';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** FlashList indexes `data` from a viewability timer, which throws if it has become undefined. */
const NO_ITEMS: never[] = [];

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  state: PagedResourceState<Item>;
  emptyState: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list with pull to refresh, paging, and loading, empty and error states. */
export default function PagedList<Item>({
  state,
  emptyState,
  ...listProps
}: Props<Item>): ReactElement {
  const {data, refusal, hasNextPage, refetch, fetchNextPage} = state;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshList = async (): Promise<void> => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  const renderFooter = (): ReactElement | null => {
    if (data !== undefined && !hasNextPage) {
      return data.length === 0 ? emptyState : null;
    }
    if (refusal) {
      return (
        <ErrorState
          refusal={refusal}
          onRetry={data ? fetchNextPage : refetch}
        />
      );
    }
    return <Skeleton rowCount={data ? 1 : undefined} />;
  };

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      {...listProps}
      data={data ?? NO_ITEMS}
      onEndReached={fetchNextPage}
      ListFooterComponent={renderFooter()}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.muted}
          progressViewOffset={listProps.progressViewOffset}
        />
      }
    />
  );
}
