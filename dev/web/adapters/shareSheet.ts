import type {ShareSheet} from '../../../src/platform/types';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    // A prompt shows the text ready to copy, in every desktop browser.
    // eslint-disable-next-line no-alert
    window.prompt('Verkaç', text);
  },
  async shareFile({name, type, text}) {
    const href = URL.createObjectURL(new Blob([text], {type}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    URL.revokeObjectURL(href);
  },
  // A download leaves no copy in the page.
  async removeSharedFiles() {},
};
