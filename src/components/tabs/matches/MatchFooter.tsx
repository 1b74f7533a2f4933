import {useNavigation} from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isUpcoming} from '../../../../domain/matches/schedule';
import {listSlots} from '../../../../domain/matches/slots';
import {useIsPlayer} from '../../../hooks/accounts/useAccount';
import type {MatchView} from '../../../hooks/matches/useMatch';
import {useMatchCommand} from '../../../hooks/matches/useMatchActions';
import Button from '../../ui/Button';
import Typography from '../../ui/Typography';

/** The main action, which depends on the user's relation to the match. */
export default function MatchFooter({
  view,
  now,
}: {
  view: MatchView;
  now: number;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPlayer = useIsPlayer();
  const respond = useMatchCommand('respondToMatch');
  const respondAsKeeper = useMatchCommand('respondToMatch');
  const withdraw = useMatchCommand('withdrawResponse');
  const {match, relation, response} = view;
  const matchId = match.id;
  if (view.isMember) {
    return (
      <Button
        variant={relation === 'organiser' ? 'secondary' : 'primary'}
        icon={MessagesSquare}
        label={t('matches.actions.openChat')}
        onPress={() =>
          navigation.navigate(
            'Conversation',
            {conversationId: matchId},
            {pop: true},
          )
        }
      />
    );
  }
  if (!isPlayer || relation === 'declined' || !isUpcoming(match, now)) {
    return null;
  }

  const hasOutfieldSlot = listSlots(match).includes('outfield');
  const isKeeperPrimary = match.needsKeeper && !hasOutfieldSlot;
  const keeperButton = match.keeperCount > 0 && (
    <Button
      variant={isKeeperPrimary ? 'primary' : 'secondary'}
      icon={Hand}
      label={t('matches.actions.respondAsKeeper')}
      isLoading={respondAsKeeper.isPending}
      onPress={() => respondAsKeeper.run({matchId, isKeeper: true})}
    />
  );

  if (relation === 'pending') {
    return (
      <>
        {match.needsKeeper && response?.isKeeper === false && keeperButton}
        <Button
          variant="secondary"
          label={t('matches.actions.withdraw')}
          isLoading={withdraw.isPending}
          onPress={() => withdraw.run({matchId})}
        />
      </>
    );
  }
  return (
    <>
      <Typography variant="meta" color="muted" align="center">
        {t('matches.respondHint')}
      </Typography>
      <Button
        variant={isKeeperPrimary ? 'secondary' : 'primary'}
        label={t(
          hasOutfieldSlot
            ? 'matches.actions.respond'
            : 'matches.actions.respondAsReserve',
        )}
        isLoading={respond.isPending}
        onPress={() => respond.run({matchId, isKeeper: false})}
      />
      {keeperButton}
    </>
  );
}
