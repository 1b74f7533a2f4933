import {t} from 'i18next';
import type {ProfileSummary} from '../../domain/profiles/types';

/** Joins the parts that are present with " · ". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns a player's main position, or "Club". */
export function formatRole({
  kind,
  positions: [mainPosition],
}: Pick<ProfileSummary, 'kind' | 'positions'>): string {
  if (kind === 'club') {
    return t('common.club');
  }
  return mainPosition
    ? t(`common.positions.${mainPosition}`)
    : t('common.player');
}
