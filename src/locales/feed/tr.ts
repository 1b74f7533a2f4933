import type {FeedRefusalCode} from '../../../domain/feed/refusals';

export default {};

export const refusals: Record<FeedRefusalCode, string> = {};
