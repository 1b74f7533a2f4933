import type {Share} from '../../../domain/feed/types';
import type {Language} from '../../../domain/language';
import {toTurkeyClock} from '../../../domain/time';
import type {Context} from '../core/context';
import {readPublicShares} from '../feed/publicShares';
import {toPublicMediaUrl} from '../media/attachments';
import {html, type Html} from '../web/html';

const MAX_PUBLIC_SHARES = 10;

const TEXT = {
  tr: {title: 'Paylaşımlar', photo: 'Paylaşılan fotoğraf'},
  en: {title: 'Shares', photo: 'Shared photo'},
};

function renderMedia(
  {config}: Context,
  {kind, mediaUrl, aspectRatio}: Share,
  language: Language,
): Html | null {
  if (mediaUrl === null) {
    return null;
  }
  const url = toPublicMediaUrl(config, mediaUrl);
  const style = `aspect-ratio:${aspectRatio ?? 'auto'}`;
  return kind === 'video'
    ? html`<video
        src="${url}"
        style="${style}"
        controls
        playsinline
        preload="metadata"></video>`
    : html`<img
        src="${url}"
        style="${style}"
        alt="${TEXT[language].photo}"
        loading="lazy" />`;
}

export async function renderPublicShares(
  context: Context,
  authorId: string,
  language: Language,
): Promise<Html | false> {
  const shares = await readPublicShares(
    context.db,
    authorId,
    MAX_PUBLIC_SHARES,
  );
  const articles = shares.map(
    share =>
      html`<article class="share">
        <p class="muted">
          ${toTurkeyClock(share.createdAt).format('DD.MM.YYYY')}
        </p>
        ${share.text && html`<p class="text">${share.text}</p>`}
        ${renderMedia(context, share, language)}
      </article>`,
  );
  return (
    articles.length > 0 &&
    html`<h2>${TEXT[language].title}</h2>
      ${articles}`
  );
}
