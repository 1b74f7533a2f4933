import type {Profile} from './profiles/types';

export interface Viewer {
  /** Null when signed out. */
  id: string | null;
  /** False for a pending or suspended account and for a token without an account. */
  isActive: boolean;
}

export type VisibilitySubject = Pick<
  Profile,
  'userId' | 'accountState' | 'hidden' | 'isMinor' | 'openToVisitors'
>;

export const VISITOR: Viewer = {id: null, isActive: false};

/** False for a pending, suspended, hidden or deleted profile, which only its owner sees. */
export function isProfileAvailable({
  accountState,
  hidden,
}: VisibilitySubject): boolean {
  return accountState === 'active' && !hidden;
}

/**
 * Whether `viewer` may see the profile, career, shares and media of `subject`.
 * firestore.rules has a function of the same name with the same result.
 */
export function canViewProfile(
  viewer: Viewer,
  subject: VisibilitySubject,
  hasSubjectBlockedViewer: boolean,
): boolean {
  if (viewer.id === subject.userId) {
    return true;
  }
  if (!isProfileAvailable(subject)) {
    return false;
  }
  return viewer.isActive
    ? !hasSubjectBlockedViewer
    : !subject.isMinor && subject.openToVisitors;
}
