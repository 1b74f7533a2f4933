import type {ProfilesRefusalCode} from '../../../domain/profiles/refusals';

export default {};

export const refusals: Record<ProfilesRefusalCode, string> = {};
