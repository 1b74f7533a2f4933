import {MINUTE_MS} from '../../../domain/time';
import type {Platform} from '../../platform/types';
import {callCommand} from '../core/commands';

/** Equal to the timeout of the `api` function. */
const EXPORT_TIMEOUT_MS = MINUTE_MS;

/** Fetches the user's data and offers it as one file in the system's share sheet. */
export async function sharePersonalData(platform: Platform): Promise<void> {
  const {fileName, text} = await callCommand(
    platform,
    'exportPersonalData',
    {},
    EXPORT_TIMEOUT_MS,
  );
  await platform.shareSheet.shareFile({
    name: fileName,
    type: 'application/json',
    text,
  });
}
