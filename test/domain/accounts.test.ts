import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {deriveAccountState} from '../../domain/accounts/access';
import {toCanonicalEmail} from '../../domain/accounts/guardian';
import {codeSchema} from '../../domain/accounts/signIn';
import {nameSchema} from '../../domain/publicText';
import {dateSchema, emailSchema} from '../../domain/schemas';
import {parseInput} from '../../domain/validation';

describe('emailSchema', () => {
  it('ignores case, outer spaces and a capital İ', () => {
    assert.equal(
      parseInput(emailSchema, ' İlker@Example.COM '),
      'ilker@example.com',
    );
  });

  for (const text of [
    '',
    'ali',
    'ali@example',
    'çağrı@example.com',
    'a@example.com,b@example.com',
    'a@example.com\nBcc: b@example.com',
  ]) {
    it(`refuses ${JSON.stringify(text)}`, () => {
      assert.throws(() => parseInput(emailSchema, text), {
        code: 'emailInvalid',
      });
    });
  }
});

describe('codeSchema', () => {
  it('accepts a pasted code with spaces', () => {
    assert.equal(parseInput(codeSchema, ' 012 345\n'), '012345');
  });

  it('refuses five digits', () => {
    assert.throws(() => parseInput(codeSchema, '12345'), {
      code: 'codeMalformed',
    });
  });
});

describe('dateSchema', () => {
  for (const text of ['2001-02-29', '2001-13-01', '14.03.2001', '2001-3-4']) {
    it(`refuses ${text}`, () => {
      assert.throws(() => parseInput(dateSchema, text), {code: 'dateInvalid'});
    });
  }
});

describe('nameSchema', () => {
  it('counts characters after trimming', () => {
    assert.equal(parseInput(nameSchema, `  ${'a'.repeat(80)}  `).length, 80);
  });

  it('names the limit of a longer name', () => {
    assert.throws(() => parseInput(nameSchema, 'a'.repeat(81)), {
      code: 'textTooLong',
      params: {maxLength: 80},
    });
  });

  it('refuses a name of invisible characters', () => {
    assert.throws(() => parseInput(nameSchema, ' \u200b '), {
      code: 'textRequired',
    });
  });

  it('refuses a phone number', () => {
    assert.throws(() => parseInput(nameSchema, 'Ali 0532 000 12 21'), {
      code: 'textHasContactDetails',
    });
  });
});

describe('toCanonicalEmail', () => {
  it("removes a tag and Gmail's dots", () => {
    assert.equal(toCanonicalEmail('a.li+veli@googlemail.com'), 'ali@gmail.com');
  });

  it('keeps the dots at other providers', () => {
    assert.equal(toCanonicalEmail('a.li+veli@example.com'), 'a.li@example.com');
  });
});

describe('deriveAccountState', () => {
  const account = {accountState: 'suspended', suspension: null};

  it('keeps a suspension when the guardian consents', () => {
    const suspension = {reason: 'Taciz', suspendedAt: 1};
    assert.equal(
      deriveAccountState({
        ...account,
        suspension,
        consentRequest: {status: 'granted'},
      }),
      'suspended',
    );
  });

  it('keeps a withdrawal when a suspension ends', () => {
    assert.equal(
      deriveAccountState({...account, consentRequest: {status: 'withdrawn'}}),
      'pending_consent',
    );
  });
});
