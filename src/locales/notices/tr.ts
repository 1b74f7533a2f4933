import type {NoticesRefusalCode} from '../../../domain/notices/refusals';

export default {};

export const refusals: Record<NoticesRefusalCode, string> = {};
