import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import FormerMatchReport from '../../../components/tabs/matches/FormerMatchReport';
import MatchContent from '../../../components/tabs/matches/MatchContent';
import MatchFooter from '../../../components/tabs/matches/MatchFooter';
import MatchMenu from '../../../components/tabs/matches/MatchMenu';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useNow} from '../../../hooks/core/useNow';
import {useMatch} from '../../../hooks/matches/useMatch';
import {useMarkNoticesRead} from '../../../hooks/notices/useUnreadNotices';

export default function MatchScreen({
  route,
}: StaticScreenProps<{matchId: string}>): ReactElement {
  const {t} = useTranslation();
  const {matchId} = route.params;
  const now = useNow();
  const state = useMatch(matchId);
  useMarkNoticesRead('match', matchId);
  const view = state.data;
  return (
    <Screen
      isReconnecting={state.isReconnecting}
      header={
        <Header
          title={t(
            view?.relation === 'organiser'
              ? 'matches.ownTitle'
              : 'matches.title',
          )}
          actions={view && <MatchMenu view={view} now={now} />}
        />
      }
      footer={
        view ? (
          <MatchFooter view={view} now={now} />
        ) : (
          state.refusal?.code === 'matchNotAvailable' && (
            <FormerMatchReport matchId={matchId} />
          )
        )
      }>
      <ResourceView state={state}>
        {data => <MatchContent view={data} now={now} />}
      </ResourceView>
    </Screen>
  );
}
