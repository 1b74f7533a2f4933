import type {MediaRefusalCode} from '../../../domain/media/refusals';

export default {};

export const refusals: Record<MediaRefusalCode, string> = {};
