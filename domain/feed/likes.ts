import type {ShareListItem} from './types';

/** Returns `item` as it is once the viewer's like is `isLiked`. Applying it twice changes nothing more. */
export function applyLike(
  item: ShareListItem,
  isLiked: boolean,
): ShareListItem {
  const change = Number(isLiked) - Number(item.isLiked);
  // The server's count follows a like after a moment, so it may not include the viewer's yet.
  const likeCount = Math.max(item.share.likeCount + change, Number(isLiked));
  return {...item, isLiked, share: {...item.share, likeCount}};
}
