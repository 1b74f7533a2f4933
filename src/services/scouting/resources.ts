import type {ScoutingFilter} from '../../../domain/scouting/filter';
import type {ScoutedPlayer} from '../../../domain/scouting/types';
import {
  createPagedCommandResource,
  type PagedResource,
} from '../core/resources';

export function getScoutingResource(
  filter: ScoutingFilter,
): PagedResource<ScoutedPlayer> {
  return createPagedCommandResource('scoutPlayers', filter);
}
