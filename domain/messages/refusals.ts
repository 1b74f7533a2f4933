import type {ReadOnlyReason} from './types';

export type MessagesRefusalCode =
  | ReadOnlyReason
  | 'chatAlreadyOpen'
  | 'chatNotAvailable'
  | 'messageRequestDeclined'
  | 'messageRequestIncoming'
  | 'messageRequestNeedsMutualFollow'
  | 'messageRequestNotAvailable'
  | 'messageRequestPending'
  | 'messageRequestsClosed';
