import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormValues} from '../../../../domain/matches/form';
import MatchForm from '../../../components/tabs/matches/MatchForm';
import Header from '../../../components/ui/Header';
import Screen from '../../../components/ui/Screen';
import {useOwnProfile} from '../../../hooks/accounts/useAccount';
import {useLatestOwnMatch} from '../../../hooks/matches/useMatchLists';
import ResourceView from '../../../components/ui/ResourceView';

export default function CreateMatchScreen(): ReactElement {
  const {t} = useTranslation();
  const {city} = useOwnProfile();
  const latestMatch = useLatestOwnMatch();
  return (
    <Screen header={<Header hasCloseButton title={t('matches.create')} />}>
      <ResourceView state={latestMatch}>
        {previous => (
          <MatchForm
            initialValues={createFormValues(city, previous, Date.now())}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
