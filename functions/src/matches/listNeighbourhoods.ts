import type {ParsedInput} from '../../../domain/commands';
import type {Context} from '../core/context';
import neighbourhoods from './neighbourhoods.generated.json';

const neighbourhoodsByDistrict: Record<string, string[]> = neighbourhoods;

export async function listNeighbourhoods(
  _context: Context,
  {city, districts}: ParsedInput<'listNeighbourhoods'>,
): Promise<string[]> {
  const names = districts.flatMap(
    district => neighbourhoodsByDistrict[`${city}/${district}`] ?? [],
  );
  return [...new Set(names)];
}
