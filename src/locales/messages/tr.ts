import type {MessagesRefusalCode} from '../../../domain/messages/refusals';

export default {};

export const refusals: Record<MessagesRefusalCode, string> = {};
