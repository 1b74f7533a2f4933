import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import type {UserSettings} from '../../../domain/settings/types';
import {
  getSettingsResource,
  saveSettings,
} from '../../services/settings/resources';
import {useAccount} from '../accounts/useAccount';
import {useFeedback} from '../core/useFeedback';
import {usePlatform} from '../core/usePlatform';
import {useResource, type ResourceState} from '../core/useResource';

type SettingsChanges = Partial<UserSettings>;

const MUTATION_NAME = 'saveSettings';

/** Returns the saved settings with the changes that are still being sent. A refused change drops out. */
export function useSettings(): ResourceState<UserSettings> {
  const state = useResource(getSettingsResource(useAccount().id));
  const pendingChanges = useMutationState({
    filters: {mutationKey: [MUTATION_NAME], status: 'pending'},
    select: mutation => mutation.state.variables as SettingsChanges,
  });
  return {
    ...state,
    data: state.data
      ? Object.assign({}, state.data, ...pendingChanges)
      : undefined,
  };
}

export function useUpdateSettings(): (changes: SettingsChanges) => void {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const {showRefusal} = useFeedback();
  const userId = useAccount().id;
  const queryKey = getSettingsResource(userId).key;
  const {mutate} = useMutation({
    mutationKey: [MUTATION_NAME],
    // Mutations of one scope run in order, so the last change wins.
    scope: {id: MUTATION_NAME},
    mutationFn: (changes: SettingsChanges) =>
      saveSettings(platform, userId, changes),
    async onSuccess(_result, changes) {
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData<UserSettings>(
        queryKey,
        settings => settings && {...settings, ...changes},
      );
    },
    onError: refusal => showRefusal(refusal),
  });
  return mutate;
}
