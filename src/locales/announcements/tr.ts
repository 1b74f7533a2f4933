import type {AnnouncementsRefusalCode} from '../../../domain/announcements/refusals';

export default {};

export const refusals: Record<AnnouncementsRefusalCode, string> = {};
