import {fireEvent, screen} from '@testing-library/react-native';
import {t} from 'i18next';
import {sendOwnerWrite} from '../../../src/services/core/ownerWrite';
import {installFakeClock} from '../offline/fakeClock';
import {launchApp, settleApp} from './launchApp';

jest.mock('../../../src/services/core/ownerWrite');

installFakeClock();

async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await settleApp();
}

/** Opens each key of `textByTarget`, and returns the keys whose screen does not show its text. */
async function findBrokenScreens(openTarget, textByTarget) {
  const brokenTargets = [];
  for (const [target, text] of Object.entries(textByTarget)) {
    await openTarget(target);
    if (screen.queryAllByText(text).length === 0) {
      brokenTargets.push(target);
    }
  }
  return brokenTargets;
}

function openTab(labelKey) {
  return pressElement('tab', t(`common.tabs.${labelKey}`));
}

describe('the signed-in app without a network', () => {
  it("opens a player's tabs", async () => {
    const {reportError} = await launchApp('ali');

    const brokenTabs = await findBrokenScreens(openTab, {
      feed: 'Top corner',
      matches: t('matches.myMatches'),
      announcements: 'Training is on Tuesdays',
      messages: 'Hello from Berk Aydın',
      profile: 'Ali Demir',
    });

    expect(reportError).not.toHaveBeenCalled();
    expect(brokenTabs).toEqual([]);
  });

  it("opens a club's tabs", async () => {
    const {reportError} = await launchApp('moda');

    const brokenTabs = await findBrokenScreens(openTab, {
      feed: 'Top corner',
      scouting: t('scouting.ageRange'),
      announcements: t('common.positions.GK'),
      messages: 'Hello from Berk Aydın',
      club: 'Moda Spor',
    });

    expect(reportError).not.toHaveBeenCalled();
    expect(brokenTabs).toEqual([]);
  });

  it("opens a player's detail screens and forms", async () => {
    const {openLink, reportError} = await launchApp('ali');

    const brokenPaths = await findBrokenScreens(openLink, {
      'm/derby': 'Mandıra Caddesi 12',
      'p/berk': t('profiles.facts.height'),
      'c/moda': 'Moda Spor',
      'chat/ali_berk': 'Hello from Berk Aydın',
      'comments/text': 'Top corner',
      'announcement/opening': 'Training is on Tuesdays',
      'compose-share': t('media.pickFromLibrary'),
      'create-match': t('matches.fields.address'),
      'edit-profile': t('profiles.editor.bio'),
      'career-entry': t('profiles.career.seasonHint'),
      notices: t('notices.empty.title'),
      settings: t('accounts.signOut.action'),
      'delete-account': t('settings.deletion.warning'),
    });

    expect(reportError).not.toHaveBeenCalled();
    expect(brokenPaths).toEqual([]);
  });

  it("opens a club's detail screens and forms", async () => {
    const {openLink, reportError} = await launchApp('moda');

    const brokenPaths = await findBrokenScreens(openLink, {
      'announcement/opening': t('announcements.applicants.title'),
      'create-announcement': t('announcements.fields.description'),
      'offer/opening_berk/berk': t('announcements.offer.trialPlace'),
      'edit-club': t('clubs.fields.logo'),
      'roster/moda': 'Berk Aydın',
      'club-verification': t('clubs.verification.addFile'),
    });

    expect(reportError).not.toHaveBeenCalled();
    expect(brokenPaths).toEqual([]);
  });
});

describe('links and notices', () => {
  const getMessageInput = () => screen.getByLabelText(t('messages.chat.input'));

  it.each([
    ['a link', app => app.openLink('m/derby')],
    [
      "another chat's notice",
      app => app.pressNotice('messageReceived', 'ali_moda'),
    ],
  ])(
    'keeps a typed message under the screen that %s opens',
    async (_source, openScreen) => {
      const app = await launchApp('ali', 'verkac://chat/ali_berk');
      fireEvent.changeText(getMessageInput(), 'On my way');

      await openScreen(app);
      expect(screen.queryByText('Hello from Berk Aydın')).toBeNull();
      await pressElement('button', t('common.back'));

      expect(getMessageInput()).toHaveDisplayValue('On my way');
    },
  );

  it('closes an open sheet when a link opens another screen', async () => {
    const {openLink} = await launchApp('ali', 'verkac://m/derby');
    await pressElement('button', t('common.more'));

    await openLink('notices');

    expect(
      screen.queryByText(t('common.report'), {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('opens the feed for a link whose id holds a slash', async () => {
    await launchApp('ali', 'verkac://m/a%2Fb');

    expect(screen.getByText('Top corner')).toBeOnTheScreen();
  });
});

describe('the alert form', () => {
  it('reopens with the saved settings before the server has answered', async () => {
    const name = t('matches.alerts.keeperOnly', {lng: 'en'});
    const {openLink} = await launchApp('ali', 'verkac://match-alerts');
    sendOwnerWrite.mockResolvedValue(undefined);
    await pressElement('checkbox', name);
    await pressElement('button', t('common.save'));

    await openLink('match-alerts');

    expect(screen.getByRole('checkbox', {name})).toBeChecked();
  });
});
