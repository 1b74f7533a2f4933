import type {NoticesRefusalCode} from '../../../domain/notices/refusals';
import type tr from './tr';

export default {} satisfies typeof tr;

export const refusals: Record<NoticesRefusalCode, string> = {};
