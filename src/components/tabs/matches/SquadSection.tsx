import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../../hooks/accounts/useAccount';
import type {MatchView} from '../../../hooks/matches/useMatch';
import {useResponders} from '../../../hooks/matches/useResponders';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import Column from '../../ui/Column';
import ProfileRow from '../../ui/ProfileRow';
import SectionHeading from '../../ui/SectionHeading';
import Typography from '../../ui/Typography';
import EndorseButton from '../endorsements/EndorseButton';

/** A member's view of the other members. After the match, each can be endorsed. */
export default function SquadSection({
  view,
}: {
  view: MatchView;
}): ReactElement | null {
  const {t} = useTranslation();
  const openProfile = useOpenProfile();
  const userId = useAccount().id;
  const {match, organiser} = view;
  const responders = useResponders(match.id, match.approvedCount).data ?? [];
  const isPlayed = match.state === 'played';
  const teammates = [
    ...(isPlayed && organiser ? [organiser] : []),
    ...responders
      .filter(({state}) => state === 'approved')
      .map(({profile}) => profile),
  ].filter(profile => profile.userId !== userId);
  if (teammates.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <SectionHeading
        title={t(
          isPlayed ? 'matches.endorse.title' : 'matches.sections.teammates',
        )}
      />
      {isPlayed && (
        <Typography color="body">{t('matches.endorse.message')}</Typography>
      )}
      {teammates.map(profile => (
        <ProfileRow
          key={profile.userId}
          profile={profile}
          trailing={isPlayed && <EndorseButton profile={profile} />}
          onPress={() => openProfile(profile)}
        />
      ))}
    </Column>
  );
}
