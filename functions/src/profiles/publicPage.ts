import {Router} from 'express';
import {APP_SCHEME} from '../../../domain/deployment';
import type {Language} from '../../../domain/language';
import {PROFILE_LABELS} from '../../../domain/profiles/labels';
import {getProfilePath} from '../../../domain/profiles/profile';
import type {Profile} from '../../../domain/profiles/types';
import {idSchema} from '../../../domain/schemas';
import {sanitizeLine, getInitials} from '../../../domain/text';
import {VISITOR} from '../../../domain/visibility';
import {
  createContext,
  type Context,
  type ServerDependencies,
} from '../core/context';
import {toPublicMediaUrl} from '../media/attachments';
import {html, type Html} from '../web/html';
import {getRequestLanguage, sendMessagePage, sendPage} from '../web/page';
import {PREVIEW_IMAGE_PATH} from './previewImage';
import {PUBLIC_PAGE_STYLE} from './publicPageStyle';
import {renderPublicShares} from './publicShareList';
import {readVisibleProfiles} from './visibility';

const TEXT = {
  tr: {
    unavailable: {
      title: 'Profil görüntülenemiyor.',
      message: 'Verkaç hesabın varsa bağlantıyı uygulamada açmayı dene.',
    },
    openInApp: 'Uygulamada aç',
    verifiedClub: 'Doğrulanmış kulüp',
  },
  en: {
    unavailable: {
      title: 'Profile not available.',
      message: 'If you have a Verkaç account, try the link in the app.',
    },
    openInApp: 'Open in the app',
    verifiedClub: 'Verified club',
  },
};

interface PublicPageDefinition {
  kind: Profile['kind'];
  /** Renders what follows the name, bio and "Open in the app". */
  renderSections(
    context: Context,
    profile: Profile,
    language: Language,
  ): Promise<Html>;
}

async function findPublicProfile(
  {db}: Context,
  pathParameter: unknown,
): Promise<Profile | undefined> {
  const {data: userId} = idSchema.safeParse(pathParameter);
  return userId
    ? (await readVisibleProfiles(db, VISITOR, [userId])).get(userId)
    : undefined;
}

function formatSubtitle(
  {positions: [mainPosition], city}: Profile,
  language: Language,
): string {
  return mainPosition
    ? `${PROFILE_LABELS[language].positions[mainPosition]} · ${city}`
    : city;
}

function renderPreviewTags(
  {config}: Context,
  profile: Profile,
  language: Language,
): Html {
  const url = `${config.publicUrl}/${getProfilePath(profile)}`;
  const description = [
    formatSubtitle(profile, language),
    sanitizeLine(profile.bio),
  ]
    .filter(Boolean)
    .join(' · ');
  const imageUrl = profile.photoUrl
    ? toPublicMediaUrl(config, profile.photoUrl)
    : config.publicUrl + PREVIEW_IMAGE_PATH;
  return html`<link rel="canonical" href="${url}" />
    <meta name="description" content="${description}" />
    <meta property="og:site_name" content="Verkaç" />
    <meta property="og:type" content="profile" />
    <meta property="og:url" content="${url}" />
    <meta property="og:title" content="${profile.displayName}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${imageUrl}" />
    <meta name="twitter:card" content="summary" />`;
}

function renderIdentity(
  {config}: Context,
  profile: Profile,
  language: Language,
): Html {
  const {openInApp, verifiedClub} = TEXT[language];
  const avatar = profile.photoUrl
    ? html`<img
        class="avatar"
        alt=""
        src="${toPublicMediaUrl(config, profile.photoUrl)}" />`
    : html`<div class="avatar" aria-hidden="true">
        ${getInitials(profile.displayName)}
      </div>`;
  return html`<div class="identity">
      ${avatar}
      <div>
        <h1>${profile.displayName}</h1>
        <p class="muted">${formatSubtitle(profile, language)}</p>
        ${profile.isVerified && html`<p class="tag">✓ ${verifiedClub}</p>`}
      </div>
    </div>
    ${profile.bio && html`<p class="text">${profile.bio}</p>`}
    <a class="button" href="${APP_SCHEME}://${getProfilePath(profile)}"
      >${openInApp}</a
    >`;
}

/** Serves the public page of a player or club. Every profile that a visitor may not see gets the same 404. */
export function createPublicPageRouter(
  dependencies: ServerDependencies,
  {kind, renderSections}: PublicPageDefinition,
): Router {
  return Router().get(
    `/${getProfilePath({kind, userId: ':userId'})}`,
    async (request, response) => {
      const context = createContext(dependencies);
      const language = getRequestLanguage(request);
      const profile = await findPublicProfile(
        context,
        (request.params as Record<string, unknown>).userId,
      );
      if (!profile) {
        return sendMessagePage(response.status(404), {
          language,
          ...TEXT[language].unavailable,
        });
      }
      if (profile.kind !== kind) {
        return response.redirect(
          `${context.config.publicUrl}/${getProfilePath(profile)}`,
        );
      }
      const [sections, shares] = await Promise.all([
        renderSections(context, profile, language),
        renderPublicShares(context, profile.userId, language),
      ]);
      sendPage(response, {
        language,
        title: profile.displayName,
        isIndexable: true,
        head: html`${renderPreviewTags(context, profile, language)}${PUBLIC_PAGE_STYLE}`,
        body: html`${renderIdentity(context, profile, language)}${sections}${shares}`,
      });
    },
  );
}
