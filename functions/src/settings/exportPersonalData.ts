import {Timestamp} from 'firebase-admin/firestore';
import type {DataExport} from '../../../domain/settings/commands';
import {toTurkeyClock, toTurkeyDate} from '../../../domain/time';
import type {CallerContext} from '../core/context';
import {consumeRateLimit} from '../core/rateLimits';
import {toOperator} from './operator';
import {PERSONAL_DATA_AREAS} from './personalDataAreas';

function formatTimestamp(timestamp: number): string {
  return toTurkeyClock(timestamp).format('YYYY-MM-DDTHH:mm:ss[+03:00]');
}

/** A JSON replacer that writes Timestamps, and numbers under a `key` that ends in "At", as ISO 8601. */
function replaceTimestamp(key: string, value: unknown): unknown {
  if (value instanceof Timestamp) {
    return formatTimestamp(value.toMillis());
  }
  return typeof value === 'number' && key.endsWith('At')
    ? formatTimestamp(value)
    : value;
}

export async function exportPersonalData(
  context: CallerContext,
): Promise<DataExport> {
  const {db, config, callerId, now} = context;
  await db.runTransaction(transaction =>
    consumeRateLimit(context, transaction, {
      name: 'dataExports',
      subjectId: callerId,
    }),
  );
  // The reverse of the erasure order starts the file with the account.
  const sections = await Promise.all(
    Object.values(PERSONAL_DATA_AREAS)
      .reverse()
      .map(area => area.exportData(context, callerId)),
  );
  const content: unknown = Object.assign(
    {exportedAt: now, dataController: toOperator(config)},
    ...sections,
  );
  return {
    fileName: `verkac-${toTurkeyDate(now)}.json`,
    text: JSON.stringify(content, replaceTimestamp, 2),
  };
}
