import type {ModerationRefusalCode} from '../../../domain/moderation/refusals';

export default {};

export const refusals: Record<ModerationRefusalCode, string> = {};
