import {parseMediaId} from '../../../domain/media/urls';
import {
  attachUpload,
  readAttachableUpload,
} from '../../../functions/src/media/attachments';

/** The Auth emulator's ID tokens are unsigned. */
function createIdToken(projectId, userId) {
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = {
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: userId,
    iat: issuedAt,
    auth_time: issuedAt,
    exp: issuedAt + 3600,
    firebase: {sign_in_provider: 'custom'},
  };
  const encodePart = part =>
    Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({alg: 'none', typ: 'JWT'})}.${encodePart(claims)}.`;
}

/** HTTP access to the media routes of a test server whose `startWeb` has been called. A null user is a visitor. */
export function createMediaClient(server) {
  const {config, media} = server.dependencies;

  function fetchMedia(url, ticket = '', headers = {}) {
    return fetch(`${config.publicUrl}${url}?ticket=${ticket}`, {headers});
  }

  return {
    fetchMedia,

    async sendRequest(user, method, path, body?) {
      const authorization = user && {
        Authorization: `Bearer ${createIdToken(server.projectId, user.id)}`,
      };
      const headers = {
        ...authorization,
        'Content-Type': 'application/octet-stream',
      };
      return (
        await fetch(config.publicUrl + path, {method, headers, body})
      ).json();
    },

    canOpen: (url, users) =>
      Promise.all(
        users.map(async user => {
          const result = await user?.call('getMediaTicket', {});
          return (await fetchMedia(url, result?.ticket)).ok;
        }),
      ),

    isStored: async url =>
      (
        await fetch(
          await media.blobStore.createSignedUrl(parseMediaId(url), 60),
        )
      ).ok,

    async attachTo(user, url, kind, usageType) {
      const context = {...server.createContext(), callerId: user.id};
      await server.db.runTransaction(async transaction => {
        const upload = await readAttachableUpload(context, transaction, {
          url,
          kind,
          usage: {type: usageType},
        });
        attachUpload(context, transaction, upload);
      });
      return url;
    },
  };
}
