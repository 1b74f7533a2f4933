import type {ClubsRefusalCode} from '../../../domain/clubs/refusals';
import type tr from './tr';

export default {} satisfies typeof tr;

export const refusals: Record<ClubsRefusalCode, string> = {};
