import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isUpcoming} from '../../../../domain/matches/schedule';
import type {MatchView} from '../../../hooks/matches/useMatch';
import {useRepeatMatch} from '../../../hooks/matches/useMatchActions';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import Button from '../../ui/Button';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import InfoCard from '../../ui/InfoCard';
import ProfileRow from '../../ui/ProfileRow';
import ScrollContent from '../../ui/ScrollContent';
import SectionHeading from '../../ui/SectionHeading';
import Typography from '../../ui/Typography';
import HiddenNotice from '../moderation/HiddenNotice';
import KickOff from './KickOff';
import PlayerStatus from './PlayerStatus';
import ResponseSections from './ResponseSections';
import SlotsCard from './SlotsCard';
import SquadSection from './SquadSection';

export default function MatchContent({
  view,
  now,
}: {
  view: MatchView;
  now: number;
}): ReactElement {
  const {t} = useTranslation();
  const openProfile = useOpenProfile();
  const {repeatMatch, isPending} = useRepeatMatch();
  const {match, organiser, relation, isMember} = view;
  const isOrganiser = relation === 'organiser';
  const isPlayed = match.state === 'played';
  const showsResponses = isOrganiser && !isPlayed;
  return (
    <ScrollContent>
      {match.hidden && (
        <HiddenNotice target={{targetType: 'match', targetId: match.id}} />
      )}
      <KickOff match={match} now={now} />
      <Column gap="md">
        <PlayerStatus view={view} now={now} />
        <SlotsCard view={view} now={now} />
        {!isMember && isUpcoming(match, now) && (
          <InfoCard
            icon={Lock}
            iconColor="body"
            title={t('matches.address.hidden')}
            message={t('matches.address.hint')}
          />
        )}
        {isOrganiser && isPlayed && !match.hidden && (
          <Button
            icon={Repeat}
            label={t('matches.repeat.action')}
            isLoading={isPending}
            onPress={() => repeatMatch(match)}
          />
        )}
      </Column>
      {!isOrganiser && organiser && (
        <Column gap="md">
          <SectionHeading title={t('matches.sections.organiser')} />
          <ProfileRow
            profile={organiser}
            trailing={<Icon glyph={ChevronRight} color="muted" />}
            onPress={() => openProfile(organiser)}
          />
        </Column>
      )}
      {match.note !== '' && <Typography color="body">{match.note}</Typography>}
      {showsResponses && <ResponseSections match={match} now={now} />}
      {isMember && !showsResponses && <SquadSection view={view} />}
    </ScrollContent>
  );
}
