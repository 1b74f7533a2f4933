import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shirt from 'lucide-react-native/icons/shirt';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getMatchPhase, isUpcoming} from '../../../../domain/matches/schedule';
import {listSlots, type Slot} from '../../../../domain/matches/slots';
import type {MatchView} from '../../../hooks/matches/useMatch';
import {commonStyles} from '../../../styles/commonStyles';
import {spacing, type avatarSizes} from '../../../styles/tokens';
import {formatNeed} from '../../../utils/formatMatch';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import IconCircle from '../../ui/IconCircle';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';

const MAX_LARGE_SLOTS = 3;

function SlotCircle({
  slot,
  size,
}: {
  slot: Slot;
  size: keyof typeof avatarSizes;
}): ReactElement {
  const isTaken = slot === 'taken';
  return (
    <IconCircle
      icon={slot === 'keeper' ? Hand : Shirt}
      size={size}
      isDashed={!isTaken}
      isFilled={isTaken}
    />
  );
}

/** The slots and, for members, the address. Members get the compact layout. */
export default function SlotsCard({
  view,
  now,
}: {
  view: MatchView;
  now: number;
}): ReactElement {
  const {t} = useTranslation();
  const {match, isMember, relation, address} = view;
  const phase = getMatchPhase(match, now);
  const slots = isUpcoming(match, now) ? listSlots(match) : [];
  const summary = (
    <>
      <Typography
        variant="heading"
        color={phase === 'cancelled' ? 'danger' : 'ink'}>
        {phase === 'open' ? formatNeed(match) : t(`matches.phases.${phase}`)}
      </Typography>
      <Typography variant="meta" color="muted">
        {t('matches.slotsTaken', {
          takenCount: match.approvedCount,
          totalCount: match.missingCount,
        })}
      </Typography>
    </>
  );

  if (!isMember) {
    return (
      <Card>
        <Row isWrapping justify="space-between" style={styles.section}>
          {summary}
        </Row>
        {slots.length > 0 && (
          <Row
            isWrapping
            gap="md"
            justify="space-evenly"
            style={[commonStyles.borderTop, styles.section]}>
            {slots.map((slot, index) => (
              <Column key={index} align="center">
                <SlotCircle
                  slot={slot}
                  size={slots.length > MAX_LARGE_SLOTS ? 'large' : 'profile'}
                />
                <Typography
                  variant="metaStrong"
                  color={slot === 'taken' ? 'muted' : 'accent'}>
                  {t(`matches.slots.${slot}`)}
                </Typography>
              </Column>
            ))}
          </Row>
        )}
      </Card>
    );
  }
  return (
    <Card>
      <Row isWrapping justify="space-between" style={styles.section}>
        <View>{summary}</View>
        <Row aria-hidden isWrapping style={styles.compactSlots}>
          {slots.map((slot, index) => (
            <SlotCircle key={index} slot={slot} size="row" />
          ))}
        </Row>
      </Row>
      {address !== null && (
        <Row gap="md" style={[commonStyles.borderTop, styles.section]}>
          <Icon glyph={MapPin} color="accent" />
          <View style={commonStyles.fill}>
            <Typography selectable>{address}</Typography>
            <Typography variant="meta" color="muted">
              {t(
                relation === 'organiser'
                  ? 'matches.address.organiserHint'
                  : 'matches.address.hint',
              )}
            </Typography>
          </View>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: {padding: spacing.lg, rowGap: spacing.md},
  compactSlots: {flexShrink: 1, rowGap: spacing.sm},
});
