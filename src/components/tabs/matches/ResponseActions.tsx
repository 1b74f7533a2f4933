import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  hasEnded,
  isConfirmationOpen,
} from '../../../../domain/matches/schedule';
import type {Match} from '../../../../domain/matches/types';
import {
  useMatchCommand,
  useMatchConfirmation,
} from '../../../hooks/matches/useMatchActions';
import type {ResponseWithPlayer} from '../../../hooks/matches/useResponders';
import Button from '../../ui/Button';
import IconButton from '../../ui/IconButton';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';

interface Props extends ResponseWithPlayer {
  match: Match;
  now: number;
}

/** The organiser's buttons for a pending or approved response. */
export default function ResponseActions({
  match,
  response,
  responder,
  now,
}: Props): ReactElement {
  const {t} = useTranslation();
  const approve = useMatchCommand('approveResponse');
  const decline = useMatchCommand('declineResponse');
  const runIfConfirmed = useMatchConfirmation();
  const input = {matchId: match.id, playerId: response.playerId};
  const name = responder?.profile.displayName ?? t('common.player');

  if (response.state === 'pending') {
    return (
      <Row>
        <Button
          variant="secondary"
          size="small"
          label={t('matches.actions.decline')}
          accessibilityLabel={`${t('matches.actions.decline')}: ${name}`}
          isDisabled={decline.isPending || approve.isPending}
          onPress={() => runIfConfirmed('decline', () => decline.run(input))}
        />
        <Button
          size="small"
          label={t('matches.actions.approve')}
          accessibilityLabel={`${t('matches.actions.approve')}: ${name}`}
          isDisabled={
            match.state === 'full' || decline.isPending || approve.isPending
          }
          onPress={() => approve.run(input)}
        />
      </Row>
    );
  }

  const renderStatus = (): ReactElement => {
    if (response.isConfirmed) {
      return (
        <Tag
          tone="accent"
          icon={Check}
          label={t('matches.attendance.confirmed')}
        />
      );
    }
    return isConfirmationOpen(match, now) ? (
      <Tag icon={Clock} label={t('matches.attendance.unanswered')} />
    ) : (
      <Tag icon={Check} label={t('matches.responder.approved')} />
    );
  };
  return (
    <Row gap="none">
      {renderStatus()}
      {!hasEnded(match, now) && (
        <IconButton
          icon={UserMinus}
          color="muted"
          label={`${t('matches.actions.remove')}: ${name}`}
          onPress={() => runIfConfirmed('remove', () => decline.run(input))}
        />
      )}
    </Row>
  );
}
