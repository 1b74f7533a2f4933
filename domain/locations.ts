import {z} from 'zod/v3';
import districts from './districts.generated.json';
import {toIssueMessage} from './validation';

const districtsByCity = new Map<string, string[]>(Object.entries(districts));

/** Turkey's 81 provinces in Turkish alphabetical order. */
export const CITIES = [...districtsByCity.keys()];

export function getDistricts(city: string): string[] {
  return districtsByCity.get(city) ?? [];
}

export const citySchema = z
  .string()
  .refine(city => districtsByCity.has(city), toIssueMessage('cityRequired'));

const DISTRICT_NAMES = new Set([...districtsByCity.values()].flat());

export const districtSchema = z
  .string()
  .refine(name => DISTRICT_NAMES.has(name), toIssueMessage('districtRequired'));
