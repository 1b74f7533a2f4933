import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  FULL_AGE_RANGE,
  hasAgeLimit,
  listAges,
  selectAge,
  type AgeRange,
} from '../../../../domain/scouting/filter';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../../styles/tokens';
import {formatAgeRange} from '../../../utils/formatAgeRange';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Row from '../../ui/Row';
import Sheet from '../../ui/Sheet';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import FilterTile from './FilterTile';

interface Props {
  value: AgeRange;
  onChange(range: AgeRange): void;
}

export default function AgeFilter({value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const [draft, setDraft] = useState(value);
  const formatLabel = (range: AgeRange): string =>
    hasAgeLimit(range) ? formatAgeRange(range) : t('scouting.any');
  const openSheet = (): void => {
    setDraft(value);
    sheet.open();
  };
  const applyRange = (range: AgeRange): void => {
    onChange(range);
    sheet.close();
  };
  const renderAge = (age: number): ReactElement => {
    const isSelected =
      hasAgeLimit(draft) && age >= draft.minAge && age <= draft.maxAge;
    return (
      <Touchable
        key={age}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => setDraft(selectAge(draft, age))}
        style={[
          commonStyles.center,
          styles.cell,
          isSelected && styles.selected,
        ]}>
        <Typography
          variant="smallFigure"
          color={isSelected ? 'accent' : 'body'}>
          {formatAgeRange({minAge: age, maxAge: age})}
        </Typography>
      </Touchable>
    );
  };
  return (
    <>
      <FilterTile
        label={t('scouting.ageRange')}
        valueLabel={formatLabel(value)}
        onPress={openSheet}
      />
      <Sheet
        title={`${t('scouting.ageRange')}: ${formatLabel(draft)}`}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('scouting.anyAge')}
              onPress={() => applyRange(FULL_AGE_RANGE)}
            />
            <Button
              label={t('common.done')}
              onPress={() => applyRange(draft)}
            />
          </ButtonRow>
        }>
        <Typography color="body">{t('scouting.ageRangeHint')}</Typography>
        <Row isWrapping style={styles.grid}>
          {listAges(FULL_AGE_RANGE).map(renderAge)}
        </Row>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {rowGap: spacing.sm},
  cell: {
    flexGrow: 1,
    minWidth: sizes.control,
    borderWidth: sizes.outline,
    borderColor: colors.raised,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentWash},
});
