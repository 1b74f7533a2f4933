import type {ScoutingRefusalCode} from '../../../domain/scouting/refusals';

export default {};

export const refusals: Record<ScoutingRefusalCode, string> = {};
