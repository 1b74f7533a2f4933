import type {ScoutingRefusalCode} from '../../../domain/scouting/refusals';
import type tr from './tr';

export default {} satisfies typeof tr;

export const refusals: Record<ScoutingRefusalCode, string> = {};
