import {useIsFocused} from '@react-navigation/native';
import type {FlashListProps, ViewToken} from '@shopify/flash-list';
import {useCallback, useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {ShareListItem} from '../../../domain/feed/types';
import {getPlaybackState, updatePlayback} from '../../services/media/playback';

const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 60,
  minimumViewTime: 200,
};

type ViewabilityProps = Pick<
  FlashListProps<ShareListItem>,
  'viewabilityConfig' | 'onViewableItemsChanged'
>;

/** Plays the first visible clip of `items`, and pauses a clip that leaves the screen. */
export function useClipAutoplay(items: ShareListItem[] = []): ViewabilityProps {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  // FlashList reports changes of the visible indexes only, so their items are looked up on each render.
  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);
  const visibleUrlsKey = visibleIndexes
    .map(index => items[index]?.share)
    .flatMap(share => (share?.kind === 'video' ? share.mediaUrl : []))
    .join(' ');

  useEffect(() => {
    const visibleUrls = visibleUrlsKey.split(' ').filter(Boolean);
    const {playingUrl} = getPlaybackState();
    if (isFocused && !visibleUrls.some(url => url === playingUrl)) {
      updatePlayback({
        playingUrl: isMotionReduced ? null : (visibleUrls[0] ?? null),
      });
    }
  }, [visibleUrlsKey, isFocused, isMotionReduced]);

  const onViewableItemsChanged = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<ShareListItem>[]}) =>
      setVisibleIndexes(viewableItems.flatMap(({index}) => index ?? [])),
    [],
  );
  return {viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged};
}
