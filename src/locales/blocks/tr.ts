import type {BlocksRefusalCode} from '../../../domain/blocks/refusals';

export default {};

export const refusals: Record<BlocksRefusalCode, string> = {};
