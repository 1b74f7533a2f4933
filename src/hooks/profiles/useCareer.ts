import type {CareerDetails, CareerRow} from '../../../domain/profiles/career';
import {
  applyCareerChange,
  careerOperation,
} from '../../services/profiles/career';
import {getCareerResource} from '../../services/profiles/resources';
import {useAccount} from '../accounts/useAccount';
import {useSession} from '../accounts/useSession';
import {useOutboxEntries} from '../core/useOutbox';
import {useResource, type ResourceState} from '../core/useResource';

/** The user's own career includes the changes that are waiting to be sent. */
export function useCareer(userId: string): ResourceState<CareerRow[]> {
  const state = useResource(getCareerResource(userId));
  const isOwn = useSession().userId === userId;
  const unsentEntries = useOutboxEntries(careerOperation).filter(
    ({refusal}) => isOwn && refusal === null,
  );
  return {
    ...state,
    data:
      state.data &&
      unsentEntries.reduce(
        (rows, {payload}) => applyCareerChange(rows, userId, payload),
        state.data,
      ),
  };
}

/** Returns what the user last entered for their career entry `entryId`, even if the server refused it. */
export function useCareerDetails(
  entryId: string | undefined,
): CareerDetails | undefined {
  const {data: rows} = useCareer(useAccount().id);
  const latestEntry = useOutboxEntries(careerOperation)
    .filter(({payload}) => payload.id === entryId)
    .at(-1);
  return latestEntry?.payload.details ?? rows?.find(({id}) => id === entryId);
}
