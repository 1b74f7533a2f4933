import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {MatchResponse, Responder} from '../../../domain/matches/types';
import {
  getRespondersResource,
  getResponsesResource,
} from '../../services/matches/resources';
import {useLiveResource} from '../core/useLiveResource';
import {useResource, type ResourceState} from '../core/useResource';

export interface ResponseWithPlayer {
  response: MatchResponse;
  /** Undefined while loading, and for a player whose profile is not available. */
  responder: Responder | undefined;
}

/** Fetches the responders' profiles, and again whenever `revision` changes. */
export function useResponders(
  matchId: string,
  revision: number,
): ResourceState<Responder[]> {
  const queryClient = useQueryClient();
  const resource = getRespondersResource(matchId);
  const state = useResource(resource);
  const fetchedRevision = useRef(revision);
  const refetchResponders = useEffectEvent(async () => {
    // `refetch` would join a first request that began before the change.
    await queryClient.cancelQueries({queryKey: resource.key});
    await state.refetch();
  });
  useEffect(() => {
    if (fetchedRevision.current !== revision) {
      fetchedRevision.current = revision;
      void refetchResponders();
    }
  }, [revision]);
  return state;
}

/** The organiser's live list of responses, oldest first. */
export function useResponses(
  matchId: string,
  responseCount: number,
): ResourceState<ResponseWithPlayer[]> {
  const responses = useLiveResource(getResponsesResource(matchId));
  const responders = useResponders(matchId, responseCount).data;
  return {
    ...responses,
    data: responses.data?.map(response => ({
      response,
      responder: responders?.find(
        ({profile}) => profile.userId === response.playerId,
      ),
    })),
  };
}
