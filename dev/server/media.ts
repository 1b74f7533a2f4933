import type {MediaDependencies} from '../../functions/src/media/dependencies';
import type {Stack} from './stack';

export function createLocalMediaDependencies(_stack: Stack): MediaDependencies {
  return {};
}
