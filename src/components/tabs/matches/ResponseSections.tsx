import Share2 from 'lucide-react-native/icons/share-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isActiveResponse} from '../../../../domain/matches/responses';
import {isUpcoming} from '../../../../domain/matches/schedule';
import type {Match, ResponseState} from '../../../../domain/matches/types';
import {useShareMatch} from '../../../hooks/matches/useMatchActions';
import {useResponses} from '../../../hooks/matches/useResponders';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import ResourceView from '../../ui/ResourceView';
import SectionHeading from '../../ui/SectionHeading';
import ResponseActions from './ResponseActions';
import ResponseRow from './ResponseRow';

/** The organiser's view of everyone who responded. */
export default function ResponseSections({
  match,
  now,
}: {
  match: Match;
  now: number;
}): ReactElement {
  const {t} = useTranslation();
  const responses = useResponses(match.id, match.responseCount);
  const shareMatch = useShareMatch();

  const renderSection = (state: ResponseState, title: string): ReactNode => {
    const rows =
      responses.data?.filter(({response}) => response.state === state) ?? [];
    return (
      rows.length > 0 && (
        <View>
          <SectionHeading
            title={title}
            count={rows.length}
            isCountHighlighted={state === 'pending' && match.state === 'open'}
          />
          {rows.map(row => (
            <ResponseRow
              key={row.response.playerId}
              {...row}
              actions={
                isActiveResponse(row.response) && (
                  <ResponseActions {...row} match={match} now={now} />
                )
              }
            />
          ))}
        </View>
      )
    );
  };

  return (
    <ResourceView state={responses}>
      {rows => (
        <>
          {isUpcoming(match, now) &&
            renderSection(
              'pending',
              t(
                match.state === 'full'
                  ? 'matches.sections.reserves'
                  : 'matches.sections.pending',
              ),
            )}
          {renderSection('approved', t('matches.sections.squad'))}
          {renderSection('withdrawn', t('matches.sections.withdrawn'))}
          {isUpcoming(match, now) &&
            !rows.some(({response}) => isActiveResponse(response)) && (
              <EmptyState
                icon={UsersRound}
                title={t('matches.empty.responses.title')}
                message={t('matches.empty.responses.message')}>
                <Button
                  size="small"
                  icon={Share2}
                  label={t('matches.actions.share')}
                  onPress={() => shareMatch(match)}
                />
              </EmptyState>
            )}
        </>
      )}
    </ResourceView>
  );
}
