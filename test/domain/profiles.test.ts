import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {
  assertSeasonHasStarted,
  careerFormSchema,
  getCurrentSeason,
  requireFreeSlot,
  sumCareerStatistics,
} from '../../domain/profiles/career';
import {profileFormSchema} from '../../domain/profiles/details';
import {
  getIndexTerms,
  getQueryTerm,
  matchesQuery,
} from '../../domain/profiles/search';
import {toTimestamp} from '../../domain/time';
import {parseInput} from '../../domain/validation';
import {assertProperty} from '../support/property';

describe('the profile form', () => {
  const parseForm = values =>
    parseInput(profileFormSchema, {
      displayName: 'Deniz Kaya',
      city: 'İzmir',
      positions: ['W'],
      foot: null,
      heightCm: '',
      weightKg: '',
      availability: [],
      bio: '',
      ...values,
    });

  for (const heightCm of ['182', '1,82', '1.82', ' 182 cm ', '1,82 m']) {
    it(`reads the height "${heightCm}" as 182`, () =>
      assert.equal(parseForm({heightCm}).heightCm, 182));
  }

  for (const heightCm of ['119', '231', '18,2', 'uzun', '-182', '1e2']) {
    it(`refuses the height "${heightCm}"`, () =>
      assert.throws(() => parseForm({heightCm}), {
        code: 'heightInvalid',
        field: 'heightCm',
      }));
  }

  it('rounds a weight to whole kilograms', () =>
    assert.equal(parseForm({weightKg: '72,6 kg'}).weightKg, 73));

  for (const weightKg of ['29', '201']) {
    it(`refuses the weight ${weightKg}`, () =>
      assert.throws(() => parseForm({weightKg}), {code: 'weightInvalid'}));
  }

  it('stores a blank measurement as null', () =>
    assert.equal(parseForm({heightCm: ' '}).heightCm, null));

  it('requires a position', () =>
    assert.throws(() => parseForm({positions: []}), {
      code: 'positionRequired',
    }));

  it('refuses a bio of 501 characters', () =>
    assert.throws(() => parseForm({bio: 'a'.repeat(501)}), {
      code: 'textTooLong',
    }));

  it('refuses a phone number in the bio', () =>
    assert.throws(() => parseForm({bio: 'Ara: 0532 123 45 67'}), {
      code: 'textHasContactDetails',
      field: 'bio',
    }));
});

describe('a career', () => {
  const parseForm = values =>
    parseInput(careerFormSchema, {
      clubName: 'Moda SK',
      clubId: null,
      season: '2024/25',
      matches: '',
      goals: '',
      assists: '',
      ...values,
    });

  for (const [season, expected] of [
    ['2024/25', '2024/25'],
    ['2024-2025', '2024/25'],
    ['24/25', '2024/25'],
    [' 2024 / 2025 ', '2024/25'],
    ['99/00', '1999/00'],
  ]) {
    it(`reads the season "${season}" as ${expected}`, () =>
      assert.equal(parseForm({season}).season, expected));
  }

  for (const season of [
    '',
    '2024',
    '2024/26',
    '2025/24',
    '2024/1925',
    '1900/01',
  ]) {
    it(`refuses the season "${season}"`, () =>
      assert.throws(() => parseForm({season}), {code: 'seasonInvalid'}));
  }

  for (const goals of ['-1', '1,5', '1000']) {
    it(`refuses ${goals} goals`, () =>
      assert.throws(() => parseForm({goals}), {
        code: 'careerStatisticInvalid',
        field: 'goals',
      }));
  }

  it('reads a blank statistic as 0', () =>
    assert.equal(parseForm({goals: ''}).goals, 0));

  it('starts a season on 1 July', () => {
    assert.equal(
      getCurrentSeason(toTimestamp('2027-06-30', '23:59')),
      '2026/27',
    );
    assert.equal(getCurrentSeason(toTimestamp('2027-07-01')), '2027/28');
  });

  it('refuses a season that has not started', () =>
    assert.throws(
      () => assertSeasonHasStarted('2027/28', toTimestamp('2027-01-08')),
      {code: 'seasonInFuture'},
    ));

  it('reuses the slot of a deleted row', () =>
    assert.equal(requireFreeSlot(['0', '2']), '1'));

  it('totals each statistic', () =>
    assert.deepEqual(
      sumCareerStatistics([
        {matches: 11, goals: 5, assists: 8},
        {matches: 24, goals: 9, assists: 13},
      ]),
      {matches: 35, goals: 14, assists: 21},
    ));
});

describe('name search', () => {
  const isFound = (name, query) =>
    getIndexTerms(name).includes(getQueryTerm(query)) &&
    matchesQuery(name, query);

  for (const query of [
    'ISIK',
    'ışık',
    'iş',
    'mehmet işık',
    'Işık Mehmet',
    'm. ali',
    'meh ali ışı',
  ]) {
    it(`finds Mehmet Ali Işık by "${query}"`, () =>
      assert.ok(isFound('Mehmet Ali Işık', query)));
  }

  for (const query of ['m', 'şık', 'mehmet kaya', 'mehtap ışık']) {
    it(`does not find Mehmet Ali Işık by "${query}"`, () =>
      assert.ok(!isFound('Mehmet Ali Işık', query)));
  }

  it('finds every name by itself', () =>
    assertProperty(
      fc.property(
        fc.string({unit: 'grapheme', minLength: 2, maxLength: 40}),
        name => {
          fc.pre(getQueryTerm(name) !== null);
          assert.ok(isFound(name, name));
        },
      ),
    ));
});
