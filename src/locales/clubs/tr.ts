import type {ClubsRefusalCode} from '../../../domain/clubs/refusals';

export default {};

export const refusals: Record<ClubsRefusalCode, string> = {};
