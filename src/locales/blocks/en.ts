import type {BlocksRefusalCode} from '../../../domain/blocks/refusals';
import type tr from './tr';

export default {} satisfies typeof tr;

export const refusals: Record<BlocksRefusalCode, string> = {};
