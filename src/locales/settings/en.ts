import type {SettingsRefusalCode} from '../../../domain/settings/refusals';
import type tr from './tr';

export default {} satisfies typeof tr;

export const refusals: Record<SettingsRefusalCode, string> = {};
