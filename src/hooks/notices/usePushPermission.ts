import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import type {PushPermission} from '../../platform/notices';
import {useAction} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {usePlatform} from '../core/usePlatform';

const QUERY_KEY = ['pushPermission'];

/** Read again whenever the app returns to the foreground, as it does from the system's settings. */
export function usePushPermission(): PushPermission | undefined {
  const {pushGateway} = usePlatform().notices;
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushGateway.permission(),
    staleTime: 0,
  }).data;
}

interface PushPrompt {
  /** The prompt has been tried, so only the system's settings can still grant permission. */
  needsSystemSettings: boolean;
  enablePush(): void;
}

export function usePushPrompt(): PushPrompt {
  const {showRefusal} = useFeedback();
  const [hasPrompted, setHasPrompted] = useState(false);
  const {run} = useAction(
    async ({notices}) => {
      await (hasPrompted
        ? notices.localNotices.openSystemSettings()
        : notices.pushGateway.register());
    },
    {
      invalidates: [QUERY_KEY],
      onSuccess: () => setHasPrompted(true),
      onRefusal: showRefusal,
    },
  );
  return {needsSystemSettings: hasPrompted, enablePush: run};
}
