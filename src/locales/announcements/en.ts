import type {AnnouncementsRefusalCode} from '../../../domain/announcements/refusals';
import type tr from './tr';

export default {} satisfies typeof tr;

export const refusals: Record<AnnouncementsRefusalCode, string> = {};
