import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import type {MatchFilterState} from '../../../hooks/matches/useMatchLists';
import {colors, sizes, spacing} from '../../../styles/tokens';
import Chip from '../../ui/Chip';
import {CITY_OPTIONS} from '../../ui/CityField';
import OptionSheet from '../../ui/OptionSheet';
import DistrictChips from './DistrictChips';
import FilterSheet from './FilterSheet';

interface Props extends MatchFilterState {
  listedDistricts: string[];
}

export default function FilterBar({
  listedDistricts,
  ...filterState
}: Props): ReactElement {
  const {t} = useTranslation();
  const {filter, changeFilter} = filterState;
  const citySheet = useDisclosure();
  const filterSheet = useDisclosure();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        <Chip
          hasChevron
          label={filter.city}
          accessibilityLabel={`${t('common.city')}: ${filter.city}`}
          onPress={citySheet.open}
        />
        <Chip
          icon={SlidersHorizontal}
          label={t('matches.filters.title')}
          onPress={filterSheet.open}
        />
        <View style={styles.divider} />
        <DistrictChips
          key={filter.city}
          listedDistricts={listedDistricts}
          value={filter.districts}
          onChange={districts => changeFilter({districts})}
        />
        {filter.neighbourhood.trim() !== '' && (
          <Chip
            isSelected
            label={filter.neighbourhood}
            onPress={() => changeFilter({neighbourhood: ''})}
          />
        )}
        <Chip
          label={t('matches.filters.keeperOnly')}
          isSelected={filter.isKeeperOnly}
          onPress={() => changeFilter({isKeeperOnly: !filter.isKeeperOnly})}
        />
        <Chip
          label={t('matches.filters.includesFull')}
          isSelected={filter.includesFull}
          onPress={() => changeFilter({includesFull: !filter.includesFull})}
        />
      </ScrollView>
      <OptionSheet
        title={t('common.city')}
        isOpen={citySheet.isOpen}
        options={CITY_OPTIONS}
        selectedValue={filter.city}
        onSelect={city =>
          changeFilter({city, districts: [], neighbourhood: ''})
        }
        onClose={citySheet.close}
      />
      <FilterSheet
        {...filterState}
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  divider: {
    width: sizes.hairline,
    height: spacing.xl,
    backgroundColor: colors.track,
  },
});
