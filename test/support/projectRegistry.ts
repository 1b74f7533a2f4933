import {appendFileSync, existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ID} from '../../dev/environment';

function getRegistryPath(stack) {
  return path.join(stack.dataDirectory, 'projects.txt');
}

/** Records `projectId` for the index check, because the emulator reports usage per project. */
export function registerProject(stack, projectId) {
  appendFileSync(getRegistryPath(stack), `${projectId}\n`);
}

export function listProjectIds(stack) {
  const registryPath = getRegistryPath(stack);
  const text = existsSync(registryPath)
    ? readFileSync(registryPath, 'utf8')
    : '';
  return [PROJECT_ID, ...text.split('\n').filter(Boolean)];
}
