import type {SettingsRefusalCode} from '../../../domain/settings/refusals';

export default {};

export const refusals: Record<SettingsRefusalCode, string> = {};
