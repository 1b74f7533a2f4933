import type {ScoutingRefusalCode} from '../../../domain/scouting/refusals';
import type tr from './tr';

export default {
  clear: 'Clear',
  clearFilters: 'Clear filters',
  any: 'Any',
  ageRange: 'Age range',
  ageRangeHint: 'Tap the youngest age, then the oldest.',
  anyAge: 'Any age',
  attribute: 'PlayStyle',
  minorsHint: 'Under 18: only those who follow your club.',
  playerCount_one: '{{count}} player',
  playerCount_other: '{{count}} players',
  partialPlayerCount: '{{count}}+ players',
  sortedByAttribute: 'By {{attribute}} points',
  sortedByBest: 'By best attribute',
  feet: {
    left: 'Left\u00a0foot',
    right: 'Right\u00a0foot',
    both: 'Both\u00a0feet',
  },
  noClub: 'No club',
  followsClub: 'Follows your club',
  emptyTitle: 'No players match',
  emptyMessage:
    'Widen the filters, or post an opening so that players come to you.',
} satisfies typeof tr;

export const refusals: Record<ScoutingRefusalCode, string> = {
  ageRangeInvalid: "The youngest age can't be above the oldest.",
};
