import {useQuery} from '@tanstack/react-query';
import type {LocalFile} from '../../platform/media';
import {toRefusal} from '../../services/core/errors';
import {usePlatform} from '../core/usePlatform';

/** Returns a draft file's current URI, or undefined while it is resolved or if the file is missing. */
export function useFileUri(file: LocalFile): string | undefined {
  const platform = usePlatform();
  return useQuery({
    queryKey: ['fileUri', file.name],
    queryFn: () =>
      platform.media.files
        .getUri(file)
        .catch(error => Promise.reject(toRefusal(platform, error))),
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}
