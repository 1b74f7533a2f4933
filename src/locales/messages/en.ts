import type {MessagesRefusalCode} from '../../../domain/messages/refusals';
import type tr from './tr';

export default {} satisfies typeof tr;

export const refusals: Record<MessagesRefusalCode, string> = {};
