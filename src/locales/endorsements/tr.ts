import type {EndorsementsRefusalCode} from '../../../domain/endorsements/refusals';

export default {};

export const refusals: Record<EndorsementsRefusalCode, string> = {};
