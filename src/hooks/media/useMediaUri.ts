import {useQuery} from '@tanstack/react-query';
import {TICKET_LIFETIME_MS} from '../../../domain/media/limits';
import {parseMediaId} from '../../../domain/media/urls';
import {callCommand} from '../../services/core/commands';
import {useOptionalAccount} from '../accounts/useAccount';
import {usePlatform} from '../core/usePlatform';

export const MEDIA_TICKET_KEY = ['getMediaTicket'];

/** A ticket is in use for at most twice this long: fresh at mount, then one interval. */
const TICKET_REFRESH_MS = TICKET_LIFETIME_MS / 3;

/** Returns the URI that opens a stored media `url` for this viewer, or null while the first ticket loads. */
export function useMediaUri(url: string): string | null {
  const platform = usePlatform();
  const hasAccount = useOptionalAccount() !== null;
  const isRemote = parseMediaId(url) !== null;
  const {data, failureCount} = useQuery({
    queryKey: MEDIA_TICKET_KEY,
    queryFn: () => callCommand(platform, 'getMediaTicket', {}),
    enabled: hasAccount && isRemote,
    staleTime: TICKET_REFRESH_MS,
    refetchInterval: TICKET_REFRESH_MS,
    retry: 2,
    // At launch, the mirrored ticket lets cached images appear before the server answers.
    meta: {isMirrored: true},
  });
  if (!isRemote) {
    return url;
  }
  if (data) {
    return `${platform.publicUrl}${url}?ticket=${data.ticket}`;
  }
  return hasAccount && failureCount === 0 ? null : platform.publicUrl + url;
}
