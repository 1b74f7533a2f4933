import {Refusal} from '../refusal';
import type {UserSettings} from '../settings/types';
import {DAY_MS} from '../time';
import type {MessageRequest, PresetKey} from './types';

const DECLINE_COOLDOWN_MS = 30 * DAY_MS;

/** The stored text of a direct chat's first message, in the default language. */
export const PRESET_TEXTS: Record<PresetKey, string> = {
  playTogether: 'Birlikte oynayalım mı?',
  availableThisWeek: 'Bu hafta müsait misin?',
  trial: 'Denemeye gelmek ister misin?',
};

/** The latest request in each direction between a user and one other. */
export interface RequestPair {
  outgoing?: MessageRequest | null;
  incoming?: MessageRequest | null;
}

export type RequestRelation = 'none' | 'sent' | 'received' | 'accepted';

export function getRequestRelation({
  outgoing,
  incoming,
}: RequestPair): RequestRelation {
  if (outgoing?.state === 'accepted' || incoming?.state === 'accepted') {
    return 'accepted';
  }
  if (incoming?.state === 'pending') {
    return 'received';
  }
  return outgoing?.state === 'pending' ? 'sent' : 'none';
}

const REFUSAL_BY_RELATION = {
  accepted: 'chatAlreadyOpen',
  received: 'messageRequestIncoming',
  sent: 'messageRequestPending',
} as const;

export interface FollowState {
  isMixedAge: boolean;
  followsOther: boolean;
  isFollowedByOther: boolean;
}

export function assertAgeRule({
  isMixedAge,
  followsOther,
  isFollowedByOther,
}: FollowState): void {
  if (isMixedAge && !(followsOther && isFollowedByOther)) {
    throw new Refusal('messageRequestNeedsMutualFollow');
  }
}

/** Throws the reason why the user may not send a request to a recipient with `requestsFrom`. */
export function assertCanSendRequest(
  state: RequestPair & FollowState & Pick<UserSettings, 'requestsFrom'>,
  now: number,
): void {
  const {outgoing, requestsFrom, isFollowedByOther} = state;
  const relation = getRequestRelation(state);
  if (relation !== 'none') {
    throw new Refusal(REFUSAL_BY_RELATION[relation]);
  }
  assertAgeRule(state);
  if (
    requestsFrom === 'nobody' ||
    (requestsFrom === 'following' && !isFollowedByOther)
  ) {
    throw new Refusal('messageRequestsClosed');
  }
  const retryAt = (outgoing?.answeredAt ?? 0) + DECLINE_COOLDOWN_MS;
  if (outgoing?.state === 'declined' && now < retryAt) {
    throw new Refusal('messageRequestDeclined', {retryAt});
  }
}
