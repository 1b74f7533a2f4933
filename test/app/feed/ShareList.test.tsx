import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Refusal} from '../../../domain/refusal';
import ProfileShareList from '../../../src/components/tabs/feed/ProfileShareList';
import {AccountContext} from '../../../src/hooks/accounts/useAccount';
import {SessionContext} from '../../../src/hooks/accounts/useSession';
import {FeedbackContext} from '../../../src/hooks/core/useFeedback';
import {PlatformContext} from '../../../src/hooks/core/usePlatform';
import {useLike} from '../../../src/hooks/feed/useLike';
import {i18n} from '../../../src/locales/i18n';
import {openSession} from '../../../src/services/accounts/session';
import {callCommand} from '../../../src/services/core/commands';
import {sendOwnerWrite} from '../../../src/services/core/ownerWrite';
import {createTestPlatform} from '../testPlatform';

jest.mock('../../../src/services/core/commands', () => ({
  callCommand: jest.fn(),
}));
jest.mock('../../../src/services/core/ownerWrite', () => ({
  sendOwnerWrite: jest.fn(),
}));
// Each render of a row calls this hook with the row's item.
jest.mock('../../../src/hooks/feed/useLike', () => ({
  useLike: jest.fn(
    jest.requireActual('../../../src/hooks/feed/useLike').useLike,
  ),
}));

const Stack = createNativeStackNavigator();
const AUTHOR = {
  userId: 'author',
  kind: 'player',
  displayName: 'Deniz Kaya',
  photoUrl: null,
  positions: [],
};
let session;

function createItem(_item, index) {
  const share = {
    id: `share${index}`,
    kind: 'text',
    text: 'Goal',
    likeCount: 4,
    commentCount: 0,
    createdAt: 1,
  };
  return {share, author: AUTHOR, isLiked: false};
}

/** Returns the like buttons of the mounted rows. */
async function renderList(shareCount) {
  const platform = createTestPlatform();
  callCommand.mockResolvedValue({
    items: Array.from({length: shareCount}, createItem),
    nextCursor: null,
  });
  session = await openSession(platform, 'reader');
  await i18n.changeLanguage('en');
  render(
    <PlatformContext value={platform}>
      <FeedbackContext value={{}}>
        <SessionContext value={session}>
          <QueryClientProvider client={session.queryClient}>
            <AccountContext value={{id: 'reader', accountState: 'active'}}>
              <NavigationContainer>
                <Stack.Navigator>
                  <Stack.Screen name="Profile">
                    {() => <ProfileShareList authorId="author" />}
                  </Stack.Screen>
                </Stack.Navigator>
              </NavigationContainer>
            </AccountContext>
          </QueryClientProvider>
        </SessionContext>
      </FeedbackContext>
    </PlatformContext>,
  );
  return screen.findAllByRole('switch', {}, {timeout: 60_000});
}

function getRenderedIds() {
  return [...new Set(useLike.mock.calls.map(([item]) => item.share.id))];
}

describe('a list of shares', () => {
  afterEach(() => {
    screen.unmount();
    session.close();
  });

  it('renders only the liked row again, from the tap until the like is sent', async () => {
    const likeButtons = await renderList(20);
    sendOwnerWrite.mockResolvedValue(undefined);
    const mountedIds = getRenderedIds();
    useLike.mockClear();

    fireEvent.press(likeButtons[2]);

    await waitFor(
      () =>
        expect(useLike).toHaveBeenCalledWith(
          expect.objectContaining({isLiked: true}),
        ),
      {timeout: 60_000},
    );
    // FlashList mounts further rows in later frames.
    expect(getRenderedIds().filter(id => mountedIds.includes(id))).toEqual([
      'share2',
    ]);
  });

  it('shows a like before the server answers, and takes it back when it is refused', async () => {
    const [likeButton] = await renderList(1);
    let rejectWrite;
    sendOwnerWrite.mockReturnValue(
      new Promise((_resolve, reject) => (rejectWrite = reject)),
    );

    fireEvent.press(likeButton);
    await waitFor(
      () => expect(likeButton).toHaveAccessibleName('Like · 5 likes'),
      {timeout: 60_000},
    );
    rejectWrite(new Refusal('notAvailable'));

    await waitFor(
      () => expect(likeButton).toHaveAccessibleName('Like · 4 likes'),
      {timeout: 60_000},
    );
  });
});
