import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {AccountContext} from '../../../src/hooks/accounts/useAccount';
import {PlatformContext} from '../../../src/hooks/core/usePlatform';
import {usePagedResource} from '../../../src/hooks/core/useResource';
import {useClipAutoplay} from '../../../src/hooks/feed/useClipAutoplay';
import {useTextBackup} from '../../../src/hooks/feed/useTextBackup';
import {useClipPlayback} from '../../../src/hooks/media/useClipPlayback';
import {createQueryClient} from '../../../src/services/offline/queryClient';

jest.mock('@react-navigation/native', () => ({
  NavigationContext: require('react').createContext(),
  useIsFocused: () => true,
}));
jest.mock('react-native-reanimated', () => ({useReducedMotion: () => false}));

describe('clip playback', () => {
  const ITEMS = ['/media/first', '/media/second'].map(mediaUrl => ({
    share: {kind: 'video', mediaUrl},
  }));

  function renderClips() {
    const {result} = renderHook(() => ({
      list: useClipAutoplay(ITEMS),
      clips: [
        useClipPlayback('/media/first'),
        useClipPlayback('/media/second'),
      ],
    }));
    return {
      showRows: indexes =>
        act(() =>
          result.current.list.onViewableItemsChanged({
            viewableItems: indexes.map(index => ({index})),
          }),
        ),
      pressClip: index =>
        act(() => result.current.clips[index].togglePlaying()),
      getPlayingStates: () =>
        result.current.clips.map(({isPlaying}) => isPlaying),
    };
  }

  it('plays only the first visible clip', () => {
    const {showRows, getPlayingStates} = renderClips();

    showRows([0, 1]);

    expect(getPlayingStates()).toEqual([true, false]);
  });

  it('pauses a clip when another is played', () => {
    const {showRows, pressClip, getPlayingStates} = renderClips();
    showRows([0, 1]);

    pressClip(1);

    expect(getPlayingStates()).toEqual([false, true]);
  });

  it('pauses a clip that leaves the screen', () => {
    const {showRows, getPlayingStates} = renderClips();
    showRows([0]);

    showRows([]);

    expect(getPlayingStates()).toEqual([false, false]);
  });
});

describe('useTextBackup', () => {
  it('restores the text of a form that never returned from the picker', async () => {
    const platform = {storage: createAsyncStorage('backup'), crashReporter: {}};
    const wrapper = ({children}) => (
      <PlatformContext value={platform}>
        <AccountContext value={{id: 'user'}}>{children}</AccountContext>
      </PlatformContext>
    );
    const onRestore = jest.fn();
    renderHook(() => useTextBackup('Top corner', true, jest.fn()), {wrapper});

    renderHook(() => useTextBackup('', false, onRestore), {wrapper});

    await waitFor(() => expect(onRestore).toHaveBeenCalledWith('Top corner'));
  });
});

describe('usePagedResource', () => {
  it('loads the next page when the end was reached during a refetch', async () => {
    const firstPage = {items: ['first'], nextCursor: 'cursor'};
    const resource = {
      key: ['list'],
      fetchPage: async (_platform, cursor) =>
        cursor ? {items: ['second'], nextCursor: null} : firstPage,
    };
    const queryClient = createQueryClient();
    queryClient.setQueryData(
      resource.key,
      {pages: [firstPage], pageParams: [null]},
      {updatedAt: 1},
    );
    const wrapper = ({children}) => (
      <PlatformContext value={{}}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </PlatformContext>
    );
    const {result} = renderHook(() => usePagedResource(resource), {wrapper});

    result.current.fetchNextPage();

    await waitFor(() =>
      expect(result.current.data).toEqual(['first', 'second']),
    );
  });
});
