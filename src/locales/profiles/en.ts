import type {ProfilesRefusalCode} from '../../../domain/profiles/refusals';
import type tr from './tr';

export default {} satisfies typeof tr;

export const refusals: Record<ProfilesRefusalCode, string> = {};
