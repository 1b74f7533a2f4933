import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {ageOn, getBirthdayTimestamp} from '../../domain/age';
import {assertProperty} from '../support/property';

const birthDates = fc
  .date({
    min: new Date('1930-01-01'),
    max: new Date('2020-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(0, 10));

describe('ageOn', () => {
  it("changes at midnight on Turkey's clock", () => {
    assert.equal(ageOn('2012-01-08', new Date('2027-01-07T20:59:59Z')), 14);
    assert.equal(ageOn('2012-01-08', new Date('2027-01-07T21:00:00Z')), 15);
  });

  it('moves a 29 February birthday to 1 March in a common year', () => {
    assert.equal(ageOn('2012-02-29', new Date('2027-02-28T12:00:00Z')), 14);
    assert.equal(ageOn('2012-02-29', new Date('2027-03-01T12:00:00Z')), 15);
  });

  it('keeps a 29 February birthday in a leap year', () => {
    assert.equal(ageOn('2012-02-29', new Date('2028-02-29T12:00:00Z')), 16);
  });

  it('increases exactly at getBirthdayTimestamp', () => {
    const dates = fc.oneof(birthDates, fc.constant('2008-02-29'));
    assertProperty(
      fc.property(dates, fc.integer({min: 1, max: 90}), (birthDate, age) => {
        const birthday = getBirthdayTimestamp(birthDate, age);
        assert.equal(ageOn(birthDate, new Date(birthday - 1)), age - 1);
        assert.equal(ageOn(birthDate, new Date(birthday)), age);
      }),
    );
  });
});
