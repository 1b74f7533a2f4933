import type {FeedRefusalCode} from '../../../domain/feed/refusals';
import type tr from './tr';

export default {} satisfies typeof tr;

export const refusals: Record<FeedRefusalCode, string> = {};
