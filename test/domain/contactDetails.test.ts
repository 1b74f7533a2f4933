import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {
  addsContactDetails,
  findContactDetails,
  maskContactDetails,
} from '../../domain/contactDetails';
import districts from '../../domain/districts.generated.json';
import {assertProperty} from '../support/property';

function listFindings(text) {
  return findContactDetails(text).map(({kind, start, end}) => [
    kind,
    text.slice(start, end),
  ]);
}

describe('findContactDetails', () => {
  for (const [kind, detail] of [
    ['phone', '0532 000 11 22'],
    ['phone', '+44 7700 900456'],
    ['phone', '(0216) 000 38 52'],
    ['phone', '535 444 55 66'],
    ['phone', 'O532 OOO l2 34'],
    ['phone', '0️⃣5️⃣3️⃣2️⃣1️⃣1️⃣1️⃣2️⃣2️⃣3️⃣3️⃣'],
    ['phone', '0532\u200d000\u200c1122'],
    ['phone', 'SIFIR BEŞYÜZOTUZİKİ yüz on bir yirmi iki otuz üç'],
    ['phone', 'oh seven seven double oh nine double oh one one one'],
    ['email', 'efe.misal@example.com.tr'],
    ['email', 'efe nokta misal et example nokta com'],
    ['email', 'e f e @ e x a m p l e . c o m'],
    ['handle', '@ornek.kaptan_00'],
    ['handle', 'https://www.tiktok.com/@ornek.calim000'],
  ]) {
    it(`returns the exact range of the ${kind} "${detail}"`, () => {
      assert.deepEqual(listFindings(`⚽ İşte ${detail} tamam mı`), [
        [kind, detail],
      ]);
    });
  }

  it('returns every detail of a text in order', () => {
    assert.deepEqual(
      listFindings(
        'İNSTAM ornek_efe, olmazsa 0532 000 11 22 ya da efe@example.org',
      ),
      [
        ['handle', 'ornek_efe'],
        ['phone', '0532 000 11 22'],
        ['email', 'efe@example.org'],
      ],
    );
  });

  it('reports the phone number inside a chat link as a phone number', () => {
    assert.deepEqual(listFindings('wa.me/905550001122'), [
      ['handle', 'wa.me/'],
      ['phone', '905550001122'],
    ]);
  });

  it('accepts a street address in every district', () => {
    const addresses = Object.entries(districts).flatMap(([city, names]) =>
      names.map(name => `Örnek Mah. 1520. Sk. No:14/3 06530 ${name}/${city}`),
    );

    assert.ok(addresses.length > 900);
    assert.deepEqual(addresses.flatMap(listFindings), []);
  });

  it('finds a mobile number with any separator', () => {
    assertProperty(
      fc.property(
        fc.stringMatching(/^05[345]\d \d{3} \d\d \d\d$/),
        fc.constantFrom('', ' ', '.', '-', '/', '_', ' - ', '⚽', '\n'),
        (number, separator) => {
          const text = number.replaceAll(' ', separator);
          assert.deepEqual(listFindings(text), [['phone', text]]);
        },
      ),
    );
  });

  it('returns ordered, non-empty and disjoint ranges inside any text', () => {
    const fragment = fc.oneof(
      fc.string({unit: 'binary', maxLength: 4}),
      fc.constantFrom(
        ' ',
        '05320001122',
        '@',
        'efe_09',
        'insta ',
        'example.com',
        'wa.me/',
        ' et ',
        'beş',
      ),
    );
    assertProperty(
      fc.property(
        fc.array(fragment, {minLength: 4, maxLength: 16}),
        fragments => {
          const text = fragments.join('');
          let offset = 0;
          for (const {start, end} of findContactDetails(text)) {
            assert.ok(offset <= start && start < end && end <= text.length);
            offset = end;
          }
        },
      ),
      1000,
    );
  });

  for (const unit of ['1 ', 'a.', 'bir', 'a at ', 'a@aa.', 'insta a_1 ']) {
    it(`takes linear CPU time on repeats of "${unit}"`, () => {
      const measureCpuTime = length => {
        const text = unit.repeat(length / unit.length);
        const startUsage = process.cpuUsage();
        findContactDetails(text);
        const {user, system} = process.cpuUsage(startUsage);
        return user + system;
      };
      const shortTextsTime = Array.from({length: 32}, () =>
        measureCpuTime(500),
      ).reduce((total, time) => total + time);

      // Quadratic growth would give a ratio of 32.
      assert.ok(measureCpuTime(32 * 500) / shortTextsTime < 8);
    });
  }
});

for (const setName of ['development', 'heldOut']) {
  describe(`the model-labelled ${setName} lines`, () => {
    const lines = readFileSync(
      `test/domain/contactLines/${setName}.jsonl`,
      'utf8',
    )
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));

    function measureFlaggedShare(testContext, hasContact) {
      const texts = lines
        .filter(({contact}) => contact === hasContact)
        .map(({text}) => text);
      const flaggedCount = texts.filter(
        text => findContactDetails(text).length > 0,
      ).length;
      testContext.diagnostic(`${flaggedCount} of ${texts.length} flagged`);
      return flaggedCount / texts.length;
    }

    it('are caught in at least 95% of contact lines', testContext => {
      assert.ok(measureFlaggedShare(testContext, true) >= 0.95);
    });

    it('raise a false alarm on at most 2% of other lines', testContext => {
      assert.ok(measureFlaggedShare(testContext, false) <= 0.02);
    });
  });
}

describe('addsContactDetails', () => {
  for (const [title, precedingText, text, expected] of [
    [
      'finds a number that is split over two messages',
      '0532',
      '000 11 22',
      true,
    ],
    [
      'finds a username that answers a question',
      'instan ne?',
      'ornek_efe09',
      true,
    ],
    [
      'ignores a detail that only the preceding message holds',
      '0532 000 11 22',
      'tamam',
      false,
    ],
    [
      'ignores an ordinary answer to a question about an account',
      'instan var mı?',
      'hayır',
      false,
    ],
  ]) {
    it(title, () =>
      assert.equal(addsContactDetails(precedingText, text), expected),
    );
  }
});

describe('maskContactDetails', () => {
  const text = 'Ara 0532 000 11 22 ya da @ornek_efe yaz';

  it('masks every kind by default', () => {
    assert.equal(maskContactDetails(text), 'Ara ••• ya da ••• yaz');
  });

  it('masks only the given kinds', () => {
    assert.equal(
      maskContactDetails(text, ['phone', 'email']),
      'Ara ••• ya da @ornek_efe yaz',
    );
  });
});
