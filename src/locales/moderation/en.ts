import type {ModerationRefusalCode} from '../../../domain/moderation/refusals';
import type tr from './tr';

export default {} satisfies typeof tr;

export const refusals: Record<ModerationRefusalCode, string> = {};
