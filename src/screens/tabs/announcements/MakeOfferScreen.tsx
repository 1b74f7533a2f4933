import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OfferForm from '../../../components/tabs/announcements/OfferForm';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useProfile} from '../../../hooks/profiles/useProfile';

type Props = StaticScreenProps<{applicationId: string; playerId: string}>;

export default function MakeOfferScreen({route}: Props): ReactElement {
  const {t} = useTranslation();
  const {applicationId, playerId} = route.params;
  const state = useProfile(playerId);
  return (
    <Screen
      header={
        <Header hasCloseButton title={t('announcements.actions.offer')} />
      }>
      <ResourceView state={state}>
        {player => <OfferForm applicationId={applicationId} player={player} />}
      </ResourceView>
    </Screen>
  );
}
