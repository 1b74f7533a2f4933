import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Match, MatchListItem} from '../../../../domain/matches/types';
import {useNow} from '../../../hooks/core/useNow';
import type {PagedResourceState} from '../../../hooks/core/useResource';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../../styles/tokens';
import Icon, {type IconGlyph} from '../../ui/Icon';
import PagedList from '../../ui/PagedList';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';
import MatchRow from './MatchRow';

type ListEntry =
  | {type: 'heading'; title: string; matchCount: number}
  | {type: 'match'; item: MatchListItem; isLast: boolean};

interface Props {
  state: PagedResourceState<MatchListItem>;
  groupIcon: IconGlyph;
  getGroupTitle(match: Match, now: number): string;
  header?: ReactElement;
  emptyState: ReactElement;
}

function toListEntries(
  items: MatchListItem[],
  getTitle: (match: Match) => string,
): ListEntry[] {
  const groups = new Map<string, MatchListItem[]>();
  for (const item of items) {
    const title = getTitle(item.match);
    const group = groups.get(title) ?? [];
    group.push(item);
    groups.set(title, group);
  }
  return [...groups].flatMap(([title, group]): ListEntry[] => [
    {type: 'heading', title, matchCount: group.length},
    ...group.map((item): ListEntry => ({
      type: 'match',
      item,
      isLast: item === group.at(-1),
    })),
  ]);
}

/** Draws each group as one card, from rows that the list recycles separately. */
export default function GroupedMatches({
  state,
  groupIcon,
  getGroupTitle,
  header,
  emptyState,
}: Props): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const entries =
    state.data && toListEntries(state.data, match => getGroupTitle(match, now));

  const renderEntry = (entry: ListEntry): ReactElement =>
    entry.type === 'match' ? (
      <View
        style={[
          styles.cardPart,
          commonStyles.borderTop,
          entry.isLast && styles.cardBottom,
        ]}>
        <MatchRow item={entry.item} now={now} />
      </View>
    ) : (
      <Row style={[styles.cardPart, styles.cardTop]}>
        <Icon glyph={groupIcon} size="inline" color="muted" />
        <Typography role="heading" variant="heading" style={commonStyles.fill}>
          {entry.title}
        </Typography>
        {!state.hasNextPage && (
          <Typography variant="meta" color="muted">
            {t('matches.matchCount', {count: entry.matchCount})}
          </Typography>
        )}
      </Row>
    );

  return (
    <PagedList
      state={{...state, data: entries}}
      emptyState={emptyState}
      ListHeaderComponent={header}
      getItemType={entry => entry.type}
      keyExtractor={entry =>
        entry.type === 'match' ? entry.item.match.id : entry.title
      }
      renderItem={({item}) => renderEntry(item)}
    />
  );
}

const styles = StyleSheet.create({
  cardPart: {marginHorizontal: spacing.lg, backgroundColor: colors.surface},
  cardTop: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  cardBottom: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
