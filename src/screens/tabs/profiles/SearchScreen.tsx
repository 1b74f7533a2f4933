import Search from 'lucide-react-native/icons/search';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import ProfileList from '../../../components/tabs/profiles/ProfileList';
import SuggestedPlayers from '../../../components/tabs/profiles/SuggestedPlayers';
import EmptyState from '../../../components/ui/EmptyState';
import Header from '../../../components/ui/Header';
import Screen from '../../../components/ui/Screen';
import SegmentTabs from '../../../components/ui/SegmentTabs';
import TextField from '../../../components/ui/TextField';
import {useProfileSearch} from '../../../hooks/profiles/useProfileLists';
import {commonStyles} from '../../../styles/commonStyles';

const KINDS = ['all', 'player', 'club'] as const;

export default function SearchScreen(): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [kind, setKind] = useState<(typeof KINDS)[number]>('all');
  const results = useProfileSearch(text, kind === 'all' ? null : kind);
  return (
    <Screen header={<Header title={t('profiles.search.title')} />}>
      <View style={commonStyles.gutter}>
        <TextField
          autoFocus
          label={t('profiles.search.label')}
          placeholder={t('profiles.search.placeholder')}
          hint={results ? undefined : t('profiles.search.hint')}
          icon={Search}
          autoCorrect={false}
          enterKeyHint="search"
          value={text}
          onChangeText={setText}
        />
      </View>
      {results ? (
        <>
          <SegmentTabs
            value={kind}
            onChange={setKind}
            segments={KINDS.map(value => ({
              value,
              label: t(`profiles.search.kinds.${value}`),
            }))}
          />
          <ProfileList
            state={results}
            emptyState={
              <EmptyState
                icon={UserRoundSearch}
                title={t('profiles.search.emptyTitle')}
                message={t('profiles.search.emptyMessage')}
              />
            }
          />
        </>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <SuggestedPlayers />
        </ScrollView>
      )}
    </Screen>
  );
}
