/** The emulator serves a query without its composite index. Production refuses it. */
import {readFile, writeFile} from 'node:fs/promises';
import {HOST} from '../../dev/environment';
import {LaunchError} from '../../dev/launcher/prerequisites';
import {listProjectIds} from '../support/projectRegistry';

const INDEX_FILE = 'firestore.indexes.json';
const MAX_COMPOSITE_INDEXES = 200;

/**
 * Fields that no query sorts by or compares by range. The emulator reports
 * `a == 1 && b == 2`, which single-field indexes serve, exactly as it reports
 * `a == 1` ordered by `b`. A field missing here only costs a redundant index.
 */
const EQUALITY_ONLY_FIELDS = [
  'blockerId',
  'email',
  'recipientId',
  'reporterId',
  'role',
  'shareId',
  'state',
  'targetId',
  'targetKey',
];

/** Converts an index of the emulator's report, or returns null if single-field indexes serve its query. */
export function toCompositeIndex({name, queryScope, fields}) {
  const [lastField, idField] = fields.slice(-2);
  const hasSortField =
    lastField.order && !EQUALITY_ONLY_FIELDS.includes(lastField.fieldPath);
  if (!hasSortField && queryScope === 'COLLECTION') {
    return null;
  }
  return {
    collectionGroup: name.split('/').at(-3),
    queryScope,
    // Firestore appends __name__ in the direction of the last field.
    fields: idField.order === lastField.order ? fields.slice(0, -1) : fields,
  };
}

function formatIndex({collectionGroup, queryScope, fields}) {
  const fieldList = fields
    .map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`)
    .join(', ');
  return `${collectionGroup} (${fieldList}) ${queryScope}`;
}

function sortUniqueIndexes(indexes) {
  const indexByKey = new Map(indexes.map(index => [formatIndex(index), index]));
  return [...indexByKey.keys()].sort().map(key => indexByKey.get(key));
}

async function readUsedIndexes(stack) {
  const indexes = [];
  for (const projectId of listProjectIds(stack)) {
    const response = await fetch(
      `http://${HOST}:${stack.ports.firestore}/emulator/v1/projects/${projectId}:indexUsage` +
        `?database=projects/${projectId}/databases/(default)`,
    );
    if (!response.ok) {
      throw new LaunchError(
        `indexUsage of ${projectId} returned HTTP ${response.status}.`,
      );
    }
    const {reports = []} = await response.json();
    indexes.push(...reports.map(({index}) => toCompositeIndex(index)));
  }
  return sortUniqueIndexes(indexes.filter(Boolean));
}

async function readIndexFile() {
  return JSON.parse(await readFile(INDEX_FILE, 'utf8'));
}

export function assertIndexesDeclared(usedIndexes, declaredIndexes) {
  const declaredKeys = declaredIndexes.map(formatIndex);
  const missingKeys = usedIndexes
    .map(formatIndex)
    .filter(key => !declaredKeys.includes(key));
  if (missingKeys.length > 0) {
    throw new LaunchError(
      `${INDEX_FILE} lacks these indexes. Run the same command with --update-indexes.\n${missingKeys.join('\n')}`,
    );
  }
  if (declaredKeys.length > MAX_COMPOSITE_INDEXES) {
    throw new LaunchError(
      `${INDEX_FILE} declares ${declaredKeys.length} indexes. The limit is ${MAX_COMPOSITE_INDEXES}.`,
    );
  }
}

/** Fails if a query that ran on `stack` needs an undeclared index. */
export async function checkIndexes(stack) {
  const usedIndexes = await readUsedIndexes(stack);
  const {indexes} = await readIndexFile();
  assertIndexesDeclared(usedIndexes, indexes);
  console.log(
    `Queries used ${usedIndexes.length} of the ${indexes.length} indexes in ${INDEX_FILE}.`,
  );
}

/** Declares the indexes of the queries that ran on `stack`. */
export async function updateIndexes(stack, {removesUnused}) {
  const {format, resolveConfig} = await import('prettier');
  const file = await readIndexFile();
  const indexes = sortUniqueIndexes([
    ...(removesUnused ? [] : file.indexes),
    ...(await readUsedIndexes(stack)),
  ]);
  const options = {...(await resolveConfig(INDEX_FILE)), filepath: INDEX_FILE};
  await writeFile(
    INDEX_FILE,
    await format(JSON.stringify({...file, indexes}), options),
  );
  console.log(`Wrote ${indexes.length} indexes to ${INDEX_FILE}.`);
}
