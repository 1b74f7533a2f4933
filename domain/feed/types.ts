import type {ProfileSummary} from '../profiles/types';

export const SHARE_KINDS = ['photo', 'video', 'text'] as const;

export type ShareKind = (typeof SHARE_KINDS)[number];

/** shares/{id} */
export interface Share {
  id: string;
  authorId: string;
  kind: ShareKind;
  /** Empty for a photo or clip without a caption. */
  text: string;
  mediaUrl: string | null;
  durationSec: number | null;
  /** The media's width divided by its height, so that a row reserves its space. */
  aspectRatio: number | null;
  likeCount: number;
  /** Excludes hidden comments. */
  commentCount: number;
  hidden: boolean;
  /** A share that was made as a minor never opens to visitors. */
  wasAuthorMinor: boolean;
  createdAt: number;
}

/** comments/{id} */
export interface Comment {
  id: string;
  shareId: string;
  authorId: string;
  text: string;
  hidden: boolean;
  createdAt: number;
}

/** likes/{shareId}_{userId} */
export interface Like {
  shareId: string;
  userId: string;
}

/** feeds/{userId}/pointers/{shareId} */
export interface FeedPointer {
  shareId: string;
  authorId: string;
  createdAt: number;
}

export interface ShareListItem {
  share: Share;
  author: ProfileSummary;
  isLiked: boolean;
}

export interface CommentListItem {
  comment: Comment;
  author: ProfileSummary;
}
