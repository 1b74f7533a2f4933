import {useState, type ReactNode} from 'react';
import {MAX_DISTRICTS} from '../../../../domain/matches/alerts';
import {toggleItem} from '../../../utils/toggleItem';
import Chip from '../../ui/Chip';

interface Props {
  /** The districts of the listed matches. */
  listedDistricts: string[];
  value: string[];
  onChange(districts: string[]): void;
}

export default function DistrictChips({
  listedDistricts,
  value,
  onChange,
}: Props): ReactNode {
  // A selection narrows `listedDistricts`. Pinning keeps the other chips and their order.
  const [pinnedDistricts, setPinnedDistricts] = useState<string[]>([]);
  const districts = [
    ...new Set([...pinnedDistricts, ...value, ...listedDistricts]),
  ];
  return districts
    .filter(
      district => value.length < MAX_DISTRICTS || value.includes(district),
    )
    .map(district => (
      <Chip
        key={district}
        label={district}
        isSelected={value.includes(district)}
        onPress={() => {
          setPinnedDistricts(districts);
          onChange(toggleItem(value, district));
        }}
      />
    ));
}
