import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag-triangle-right';
import Hand from 'lucide-react-native/icons/hand';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getMatchPhase} from '../../../../domain/matches/schedule';
import {countOpenSlots} from '../../../../domain/matches/slots';
import type {MatchListItem} from '../../../../domain/matches/types';
import {toTurkeyTime} from '../../../../domain/time';
import {useIsLargeText} from '../../../hooks/core/useIsLargeText';
import {useTargetNotices} from '../../../hooks/notices/useUnreadNotices';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing} from '../../../styles/tokens';
import Column from '../../ui/Column';
import CountBadge from '../../ui/CountBadge';
import Hint from '../../ui/Hint';
import Icon, {type IconGlyph} from '../../ui/Icon';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';
import SlotDots from './SlotDots';

const RELATION_ICONS = {
  organiser: Flag,
  approved: Check,
  pending: Clock,
  invited: MailOpen,
  declined: X,
};

function renderStatus(icon: IconGlyph, text: string): ReactElement {
  return (
    <Row gap="xs">
      <Icon glyph={icon} size="small" color="body" />
      <Typography variant="meta" color="body" style={commonStyles.shrink}>
        {text}
      </Typography>
    </Row>
  );
}

function MatchRow({
  item,
  now,
}: {
  item: MatchListItem;
  now: number;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {match, organiser, relation, addressPrivate} = item;
  const unreadCount = useTargetNotices('match', match.id).length;
  const phase = getMatchPhase(match, now);
  const isReserve = relation === 'pending' && phase !== 'open';
  const isLargeText = useIsLargeText();
  const details = (
    <View>
      <Row>
        <Typography
          variant="bodyStrong"
          numberOfLines={2}
          style={commonStyles.shrink}>
          {match.neighbourhood}
        </Typography>
        <CountBadge count={unreadCount} />
      </Row>
      {relation === null || relation === 'withdrawn' ? (
        <Typography variant="meta" color="muted" numberOfLines={1}>
          {organiser.displayName}
        </Typography>
      ) : (
        renderStatus(
          RELATION_ICONS[relation],
          t(`matches.relations.${isReserve ? 'reserve' : relation}`),
        )
      )}
      {phase === 'open' &&
        match.needsKeeper &&
        renderStatus(Hand, t('matches.keeperNeeded'))}
    </View>
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('Match', {matchId: match.id})}
      style={styles.row}>
      <Row gap="lg">
        <Typography
          variant="figure"
          color={phase === 'cancelled' ? 'muted' : 'ink'}
          style={styles.time}>
          {toTurkeyTime(match.startsAt)}
        </Typography>
        <View style={commonStyles.fill}>{!isLargeText && details}</View>
        <Column align="flex-end">
          <Typography
            variant="metaStrong"
            color={phase === 'open' ? 'accent' : 'muted'}>
            {phase === 'open'
              ? t('matches.slotsOpen', {count: countOpenSlots(match)})
              : t(`matches.shortPhases.${phase}`)}
          </Typography>
          {(phase === 'open' || phase === 'full') && <SlotDots match={match} />}
        </Column>
      </Row>
      {isLargeText && details}
      {addressPrivate !== null && phase !== 'cancelled' && (
        <Hint icon={MapPin} text={addressPrivate} />
      )}
    </Touchable>
  );
}

export default memo(MatchRow);

const styles = StyleSheet.create({
  row: {gap: spacing.sm, padding: spacing.lg},
  time: {minWidth: 56},
});
