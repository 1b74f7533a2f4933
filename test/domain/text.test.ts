import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {sanitizeLine, getInitials, searchKey} from '../../domain/text';
import {assertProperty} from '../support/property';

const turkishText = fc.string({
  unit: fc.constantFrom(...'abcçgğhıiİIoösşuüâîûÇĞÖŞÜ -'),
});

describe('searchKey', () => {
  it('folds the dotted and dotless I', () => {
    assert.deepEqual(['ISIK', 'ışık', 'Işık'].map(searchKey), [
      'isik',
      'isik',
      'isik',
    ]);
    assert.equal(searchKey('İSTANBUL'), 'istanbul');
  });

  it('ignores outer, repeated and non-breaking spaces', () => {
    assert.equal(searchKey(' Çağrı\u00a0 Öztürk\n'), 'cagri ozturk');
  });

  it('is the same for every case and Unicode form of a text', () => {
    assertProperty(
      fc.property(turkishText, text => {
        const variants = [
          text.toUpperCase(),
          text.toLocaleUpperCase('tr'),
          text.toLocaleLowerCase('tr'),
          text.normalize('NFD'),
        ];
        assert.deepEqual(
          variants.map(searchKey),
          Array(4).fill(searchKey(text)),
        );
      }),
    );
  });
});

describe('sanitizeLine', () => {
  it('removes invisible characters of pasted text', () => {
    assert.equal(sanitizeLine('\ufeffAli\u200b \u202eKaya\r\n'), 'Ali Kaya');
  });

  it('keeps a joined emoji', () => {
    assert.equal(sanitizeLine('🏃‍♀️'), '🏃‍♀️');
  });
});

describe('getInitials', () => {
  it('upper-cases the first and last names by Turkish rules', () => {
    assert.equal(getInitials('ilker can ışık'), 'İI');
  });
});
