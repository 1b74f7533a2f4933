import type {EndorsementsRefusalCode} from '../../../domain/endorsements/refusals';
import type tr from './tr';

export default {} satisfies typeof tr;

export const refusals: Record<EndorsementsRefusalCode, string> = {};
