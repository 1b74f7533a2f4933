import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {LEGAL_DOCUMENTS} from '../../domain/legal/documents';
import {isConfirmationWord} from '../../domain/settings/confirmation';

describe('legal documents', () => {
  const getOutline = ({sections}) =>
    sections.map(({text, items}) => [text !== undefined, items?.length]);
  const getNumbers = text => JSON.stringify(text).match(/\d+/g);

  for (const [name, {tr, en}] of Object.entries(LEGAL_DOCUMENTS)) {
    it(`gives ${name} the same outline in both languages`, () => {
      assert.deepEqual(getOutline(tr), getOutline(en));
    });

    it(`gives ${name} the same numbers in both languages`, () => {
      assert.deepEqual(new Set(getNumbers(tr)), new Set(getNumbers(en)));
    });
  }
});

describe('isConfirmationWord', () => {
  for (const text of ['SİL', 'SIL', 'sil', ' delete ']) {
    it(`accepts "${text}" for a deletion`, () => {
      assert.equal(isConfirmationWord('delete', text), true);
    });
  }

  for (const text of ['', 'silme', 'WITHDRAW', undefined, ['DELETE']]) {
    it(`refuses ${JSON.stringify(text)} for a deletion`, () => {
      assert.equal(isConfirmationWord('delete', text), false);
    });
  }
});
