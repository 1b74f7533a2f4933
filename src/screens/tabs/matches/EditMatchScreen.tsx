import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toFormValues} from '../../../../domain/matches/form';
import MatchForm from '../../../components/tabs/matches/MatchForm';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useMatch} from '../../../hooks/matches/useMatch';

export default function EditMatchScreen({
  route,
}: StaticScreenProps<{matchId: string}>): ReactElement {
  const {t} = useTranslation();
  const {matchId} = route.params;
  const state = useMatch(matchId);
  const values = state.data?.address
    ? toFormValues(state.data.match, state.data.address)
    : undefined;
  return (
    <Screen header={<Header hasCloseButton title={t('matches.edit')} />}>
      <ResourceView state={{...state, data: values}}>
        {initialValues => (
          <MatchForm matchId={matchId} initialValues={initialValues} />
        )}
      </ResourceView>
    </Screen>
  );
}
