import type {StaticScreenProps} from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_NAME_LENGTH} from '../../../../domain/limits';
import {
  DECISION_FILTERS,
  type DecisionFilter,
} from '../../../../domain/moderation/views';
import DecisionRow from '../../../components/tabs/moderation/DecisionRow';
import Chip from '../../../components/ui/Chip';
import Column from '../../../components/ui/Column';
import EmptyState from '../../../components/ui/EmptyState';
import Header from '../../../components/ui/Header';
import PagedList from '../../../components/ui/PagedList';
import Row from '../../../components/ui/Row';
import Screen from '../../../components/ui/Screen';
import TextField from '../../../components/ui/TextField';
import {useDebouncedValue} from '../../../hooks/core/useDebouncedValue';
import {useNow} from '../../../hooks/core/useNow';
import {useDecisions} from '../../../hooks/moderation/useConsole';
import {spacing} from '../../../styles/tokens';

export default function ModerationHistoryScreen({
  route,
}: StaticScreenProps<{subjectId?: string} | undefined>): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const subjectId = route.params?.subjectId ?? null;
  const [filter, setFilter] = useState<DecisionFilter>('all');
  const [name, setName] = useState('');
  const state = useDecisions({
    filter,
    subjectId,
    subjectName: useDebouncedValue(name.trim()),
  });
  return (
    <Screen header={<Header title={t('moderation.history.title')} />}>
      <Column style={styles.filters}>
        {subjectId === null && (
          <TextField
            label={t('moderation.history.search')}
            icon={Search}
            autoCorrect={false}
            returnKeyType="search"
            maxLength={MAX_NAME_LENGTH}
            value={name}
            onChangeText={setName}
          />
        )}
        <Row isWrapping>
          {DECISION_FILTERS.map(value => (
            <Chip
              key={value}
              label={t(`moderation.history.filters.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </Row>
      </Column>
      <PagedList
        state={state}
        keyExtractor={({entry}) => entry.id}
        renderItem={({item}) => <DecisionRow decision={item} now={now} />}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={t('moderation.history.emptyTitle')}
            message={t('moderation.history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
