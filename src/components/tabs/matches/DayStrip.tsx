import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MAX_DAYS_AHEAD} from '../../../../domain/matches/schedule';
import {addDays, toTimestamp} from '../../../../domain/time';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, sizes, spacing} from '../../../styles/tokens';
import {formatMatchDay} from '../../../utils/formatMatch';
import {formatDate, getRelativeDayName} from '../../../utils/formatTime';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';

const CELL_HEIGHT = 64;

interface Props {
  today: string;
  value: string;
  onChange(date: string): void;
}

export default function DayStrip({
  today,
  value,
  onChange,
}: Props): ReactElement {
  const height = CELL_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const dates = useMemo(
    () =>
      Array.from({length: MAX_DAYS_AHEAD + 1}, (_item, index) =>
        addDays(today, index),
      ),
    [today],
  );
  const listRef = useRef<FlashListRef<string>>(null);
  const index = dates.indexOf(value);
  useEffect(() => {
    if (index > 0) {
      void listRef.current?.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: true,
      });
    }
  }, [index]);

  const renderDay = (date: string): ReactElement => {
    const isSelected = date === value;
    const color = isSelected ? 'ink' : 'muted';
    const pattern = date.slice(0, 7) === today.slice(0, 7) ? 'ddd' : 'MMM ddd';
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={formatMatchDay(toTimestamp(date), toTimestamp(today))}
        onPress={() => onChange(date)}
        style={[commonStyles.center, styles.day, {height}]}>
        <Typography variant="captionStrong" color={color}>
          {getRelativeDayName(date, toTimestamp(today)) ??
            formatDate(date, pattern)}
        </Typography>
        <Typography variant="figure" color={color}>
          {formatDate(date, 'D')}
        </Typography>
        {isSelected && <View style={styles.underline} />}
      </Touchable>
    );
  };

  return (
    <View
      style={[commonStyles.borderBottom, {height: height + sizes.hairline}]}>
      <FlashList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={dates}
        extraData={value}
        keyExtractor={date => date}
        renderItem={({item}) => renderDay(item)}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.sm},
  day: {minWidth: sizes.row, paddingHorizontal: spacing.sm},
  underline: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: sizes.underline,
    backgroundColor: colors.ink,
  },
});
