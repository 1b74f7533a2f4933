import i18next, {t} from 'i18next';
import type {Attribute} from '../../domain/endorsements/types';

/** Returns "41,5" in Turkish and "41.5" in English. */
export function formatDecimal(value: number): string {
  return value.toLocaleString(i18next.language);
}

export function formatPoints(points: number): string {
  return t('endorsements.points', {
    count: points,
    points: formatDecimal(points),
  });
}

export function formatWeight(weight: number): string {
  return `×${formatDecimal(weight)}`;
}

export function formatAttributes(attributes: Attribute[]): string {
  return attributes
    .map(attribute => t(`common.attributes.${attribute}`))
    .join(', ');
}
