import type {feedCommands} from '../../../domain/feed/commands';
import type {ServerArea} from '../core/area';
import {commentRecountJob} from './commentCount';
import {addComment, deleteComment, listComments} from './comments';
import {fanOutJob, handleFollowWrite} from './fanOut';
import {handleLikeWrite} from './likes';
import {listFeed} from './listFeed';
import {getShare, listProfileShares} from './readShares';
import {createShare, deleteShare, shareCleanupJob} from './shares';

export const feedArea: ServerArea<typeof feedCommands> = {
  handlers: {
    createShare,
    deleteShare,
    getShare,
    listFeed,
    listProfileShares,
    addComment,
    deleteComment,
    listComments,
  },
  triggers: {follows: handleFollowWrite, likes: handleLikeWrite},
  jobs: [fanOutJob, shareCleanupJob, commentRecountJob],
};
