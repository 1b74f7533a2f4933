import {useNavigation} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasEnded, isUpcoming} from '../../../../domain/matches/schedule';
import {useDisclosure} from '../../../hooks/core/useDisclosure';
import type {MatchView} from '../../../hooks/matches/useMatch';
import {
  useMatchCommand,
  useMatchConfirmation,
  useShareMatch,
} from '../../../hooks/matches/useMatchActions';
import IconButton from '../../ui/IconButton';
import ReportableMenu from '../moderation/ReportableMenu';

export default function MatchMenu({
  view,
  now,
}: {
  view: MatchView;
  now: number;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const shareMatch = useShareMatch();
  const cancel = useMatchCommand('cancelMatch');
  const withdraw = useMatchCommand('withdrawResponse');
  const runIfConfirmed = useMatchConfirmation();
  const {match, relation} = view;
  const matchId = match.id;
  const isOrganiser = relation === 'organiser';

  const items = [
    isOrganiser &&
      isUpcoming(match, now) && {
        icon: Pencil,
        label: t('matches.edit'),
        onPress: () => navigation.navigate('EditMatch', {matchId}),
      },
    isOrganiser &&
      !hasEnded(match, now) && {
        icon: CalendarX,
        label: t('matches.actions.cancel'),
        isDestructive: true,
        onPress: () => runIfConfirmed('cancel', () => cancel.run({matchId})),
      },
    relation === 'approved' &&
      !hasEnded(match, now) && {
        icon: LogOut,
        label: t('matches.actions.withdraw'),
        isDestructive: true,
        onPress: () =>
          runIfConfirmed('withdraw', () => withdraw.run({matchId})),
      },
  ];
  return (
    <>
      {isUpcoming(match, now) && (
        <IconButton
          icon={Share2}
          label={t('common.share')}
          onPress={() => shareMatch(match)}
        />
      )}
      {(!isOrganiser || items.some(Boolean)) && (
        <IconButton
          icon={Ellipsis}
          label={t('common.more')}
          onPress={menu.open}
        />
      )}
      <ReportableMenu
        target={{targetType: 'match', targetId: matchId}}
        isOwn={isOrganiser}
        title={t('matches.title')}
        isOpen={menu.isOpen}
        onClose={menu.close}
        items={items}
      />
    </>
  );
}
