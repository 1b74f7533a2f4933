import Compass from 'lucide-react-native/icons/compass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ScoutedPlayerRow from '../../../components/tabs/scouting/ScoutedPlayerRow';
import ScoutingFilters from '../../../components/tabs/scouting/ScoutingFilters';
import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import EmptyState from '../../../components/ui/EmptyState';
import PagedList from '../../../components/ui/PagedList';
import Screen from '../../../components/ui/Screen';
import SectionHeading from '../../../components/ui/SectionHeading';
import TabHeader from '../../../components/ui/TabHeader';
import Typography from '../../../components/ui/Typography';
import {useScouting} from '../../../hooks/scouting/useScouting';
import {spacing} from '../../../styles/tokens';

export default function ScoutingScreen(): ReactElement {
  const {t} = useTranslation();
  const {filter, isFiltered, results, changeFilter, clearFilter} =
    useScouting();
  const count = results.data?.length ?? 0;
  const sortLabel = filter.attribute
    ? t('scouting.sortedByAttribute', {
        attribute: t(`common.attributes.${filter.attribute}`),
      })
    : t('scouting.sortedByBest');
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.scouting')}
          actions={
            isFiltered && (
              <Button
                variant="text"
                size="small"
                label={t('scouting.clear')}
                onPress={clearFilter}
              />
            )
          }
        />
      }>
      <PagedList
        state={results}
        keyExtractor={({profile}) => profile.userId}
        renderItem={({item}) => (
          <ScoutedPlayerRow player={item} filter={filter} />
        )}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            <ScoutingFilters filter={filter} onChange={changeFilter} />
            {count > 0 && (
              <SectionHeading
                title={
                  results.hasNextPage
                    ? t('scouting.partialPlayerCount', {count})
                    : t('scouting.playerCount', {count})
                }
                trailing={
                  <Typography variant="meta" color="muted">
                    {sortLabel}
                  </Typography>
                }
              />
            )}
          </Column>
        }
        emptyState={
          <EmptyState
            icon={Compass}
            title={t('scouting.emptyTitle')}
            message={t('scouting.emptyMessage')}>
            {isFiltered && (
              <Button
                variant="secondary"
                size="small"
                label={t('scouting.clearFilters')}
                onPress={clearFilter}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
