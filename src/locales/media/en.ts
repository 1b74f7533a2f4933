import type {MediaRefusalCode} from '../../../domain/media/refusals';
import type tr from './tr';

export default {} satisfies typeof tr;

export const refusals: Record<MediaRefusalCode, string> = {};
