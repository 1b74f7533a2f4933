import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Match} from '../../../../domain/matches/types';
import {toTurkeyTime} from '../../../../domain/time';
import {spacing} from '../../../styles/tokens';
import {formatMatchDay, listMatchFacts} from '../../../utils/formatMatch';
import Row from '../../ui/Row';
import Tag from '../../ui/Tag';
import Typography from '../../ui/Typography';

export default function KickOff({
  match,
  now,
}: {
  match: Match;
  now: number;
}): ReactElement {
  return (
    <View>
      <Typography variant="bodyStrong" color="body">
        {formatMatchDay(match.startsAt, now)}
      </Typography>
      <Row isWrapping gap="md">
        <Typography variant="kickOff" maxFontSizeMultiplier={1.1}>
          {toTurkeyTime(match.startsAt)}
        </Typography>
        <View style={styles.venue}>
          <Typography variant="title" align="right">
            {match.neighbourhood}
          </Typography>
          <Typography color="muted" align="right">
            {match.district}, {match.city}
          </Typography>
        </View>
      </Row>
      <Row isWrapping style={styles.facts}>
        {listMatchFacts(match).map(fact => (
          <Tag key={fact} label={fact} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  venue: {flexGrow: 1, flexShrink: 1},
  facts: {marginTop: spacing.xs, rowGap: spacing.sm},
});
