import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
} from 'firebase/firestore';
import {writeCareer, writeProfileDetails} from '../../../dev/server/profiles';
import {createClub} from '../../support/clubs';
import {postShare, storePhoto} from '../../support/media';
import {CAREER_DETAILS} from '../../support/profiles';
import {createTestServer} from '../../support/testServer';

describe('the web function', () => {
  const server = createTestServer();
  let webUrl;
  before(async () => {
    webUrl = await server.startWeb();
  });

  async function fetchPage(path, language = 'en') {
    const response = await fetch(webUrl + path, {
      headers: {'Accept-Language': language},
      redirect: 'manual',
    });
    const {status, headers} = response;
    return {
      status,
      robots: headers.get('X-Robots-Tag'),
      location: headers.get('Location'),
      body: await response.text(),
    };
  }

  async function createCompleteProfile(options) {
    const user = await server.createUser(options);
    const photoUrl = await storePhoto(server, user);
    await user.call('setProfilePhoto', {photoUrl});
    await writeProfileDetails(server, user, {
      bio: 'Sol ayaklı kanat.',
      heightCm: 178,
    });
    await writeCareer(server, user, [CAREER_DETAILS]);
    return {
      user,
      photoUrl,
      share: await postShare(server, user, {
        kind: 'photo',
        text: 'Haftanın golü',
      }),
    };
  }

  function readPreviewTag(body, property) {
    return new RegExp(`property="og:${property}"\\s+content="([^"]*)"`).exec(
      body,
    )?.[1];
  }

  describe("an adult's page", () => {
    let adult, page;
    before(async () => {
      adult = await createCompleteProfile({
        displayName: 'Oğuz Sarıtaş',
        positions: ['W'],
        birthDate: '1999-04-23',
      });
      await server.db
        .doc(`profiles/${adult.user.id}`)
        .update({playStyle: {passer: {points: 16, badge: 'silver'}}});
      page = await fetchPage(`/p/${adult.user.id}`);
    });

    it('is open to search engines', () =>
      assert.deepEqual([page.status, page.robots], [200, null]));

    it('shows the profile, badges, career and shares without a script', () => {
      for (const text of [
        'Oğuz Sarıtaş',
        'Sol ayaklı kanat.',
        '178 cm',
        'Silver',
        'Fikirtepe Gençlik',
        'Haftanın golü',
        webUrl + adult.share.mediaUrl,
      ]) {
        assert.ok(page.body.includes(text), text);
      }
      assert.doesNotMatch(page.body, /<script/);
    });

    it('holds neither the e-mail address nor the birth date', () =>
      assert.doesNotMatch(page.body, /@example\.com|1999-04-23/));

    it('links to the profile in the app', () =>
      assert.ok(page.body.includes(`href="verkac://p/${adult.user.id}"`)));

    it('has a link preview with the name, position and photo', () =>
      assert.deepEqual(
        ['title', 'description', 'image'].map(property =>
          readPreviewTag(page.body, property),
        ),
        [
          'Oğuz Sarıtaş',
          'Winger · İstanbul · Sol ayaklı kanat.',
          webUrl + adult.photoUrl,
        ],
      ));

    it('has a photo that opens without a ticket', async () =>
      assert.equal((await fetchPage(adult.photoUrl)).status, 302));

    it('is Turkish for a Turkish browser', async () =>
      assert.match(
        (await fetchPage(`/p/${adult.user.id}`, 'tr-TR')).body,
        /Uygulamada aç/,
      ));
  });

  it('previews a profile without a photo with the logo', async () => {
    const {body} = await fetchPage(`/p/${(await server.createUser()).id}`);
    const response = await fetch(readPreviewTag(body, 'image'));
    assert.deepEqual(
      [response.status, response.headers.get('Content-Type')],
      [200, 'image/png'],
    );
  });

  it('keeps markup in a name, bio, career row and share as text', async () => {
    const markup = '"><script>alert(1)</script>';
    const user = await server.createUser({displayName: markup});
    await writeProfileDetails(server, user, {bio: markup});
    await writeCareer(server, user, [{...CAREER_DETAILS, clubName: markup}]);
    await postShare(server, user, {text: markup});

    const {body} = await fetchPage(`/p/${user.id}`);

    assert.doesNotMatch(body, /<script/);
    assert.equal(
      readPreviewTag(body, 'title'),
      '&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;',
    );
  });

  it("redirects a club's id to the club's page", async () => {
    const club = await createClub(server);
    assert.equal(
      (await fetchPage(`/p/${club.id}`)).location,
      `${webUrl}/c/${club.id}`,
    );
  });

  describe('an unavailable profile', () => {
    it('is a no-index 404', async () => {
      const {status, robots, body} = await fetchPage('/p/unknown');
      assert.deepEqual([status, robots], [404, 'noindex']);
      assert.match(body, /<h1>Profile not available\.<\/h1>/);
    });

    for (const [description, changes] of [
      ['a minor', {isMinor: true}],
      ['a hidden profile', {hidden: true}],
      ['an adult who is closed to visitors', {openToVisitors: false}],
      ['a suspended account', {accountState: 'suspended'}],
      ['a deleted account', {accountState: 'deleted'}],
    ]) {
      it(`is identical for ${description} and an unknown id`, async () => {
        const user = await server.createUser();
        await server.db.doc(`profiles/${user.id}`).update(changes);
        assert.deepEqual(
          await fetchPage(`/p/${user.id}`),
          await fetchPage('/p/unknown'),
        );
      });
    }

    it('is identical for a malformed and an unknown id', async () =>
      assert.deepEqual(
        await fetchPage('/p/a%2Fb'),
        await fetchPage('/p/unknown'),
      ));
  });

  describe("a minor's data, signed out", () => {
    const visitorDb = server.createClientDb(null);
    const denial = {code: 'permission-denied'};
    let minor;
    before(async () => {
      minor = await createCompleteProfile({age: 16});
    });

    it('has no page', async () =>
      assert.equal((await fetchPage(`/p/${minor.user.id}`)).status, 404));

    it('has no readable profile document', () =>
      assert.rejects(
        getDoc(doc(visitorDb, 'profiles', minor.user.id)),
        denial,
      ));

    it('has no readable career documents', () =>
      assert.rejects(
        getDocs(
          query(
            collection(visitorDb, 'profiles', minor.user.id, 'career'),
            limit(60),
          ),
        ),
        denial,
      ));

    it('has no career by command', () =>
      assert.rejects(
        server.createCaller(null)('getCareer', {userId: minor.user.id}),
        {code: 'profileNotAvailable'},
      ));

    it('has no readable share', () =>
      assert.rejects(
        getDoc(doc(visitorDb, 'shares', minor.share.shareId)),
        denial,
      ));

    it('has no profile photo', async () =>
      assert.equal((await fetchPage(minor.photoUrl)).status, 404));

    it('has no shared photo', async () =>
      assert.equal((await fetchPage(minor.share.mediaUrl)).status, 404));
  });

  it('associates profile, club and match links with the iOS app', async () => {
    const {body} = await fetchPage('/.well-known/apple-app-site-association');
    assert.deepEqual(JSON.parse(body).applinks.details, [
      {
        appIDs: ['EXAMPLE123.app.verkac'],
        components: [{'/': '/p/*'}, {'/': '/c/*'}, {'/': '/m/*'}],
      },
    ]);
  });

  it('associates the host with the signed Android app', async () => {
    const {body} = await fetchPage('/.well-known/assetlinks.json');
    assert.deepEqual(JSON.parse(body)[0].target, {
      namespace: 'android_app',
      package_name: 'app.verkac',
      sha256_cert_fingerprints: [
        server.dependencies.config.androidCertificateSha256,
      ],
    });
  });
});
