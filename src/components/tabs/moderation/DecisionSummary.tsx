import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DecisionView} from '../../../../domain/moderation/views';
import {joinDetails} from '../../../utils/formatProfile';
import {formatDayAndTime} from '../../../utils/formatTime';
import Typography from '../../ui/Typography';

interface Props {
  decision: DecisionView;
  now: number;
}

export default function DecisionSummary({
  decision: {entry, moderator},
  now,
}: Props): ReactElement {
  const {t} = useTranslation();
  const unnamedActor = t(
    entry.moderatorId
      ? 'moderation.deletedAccount'
      : 'moderation.history.operator',
  );
  return (
    <View>
      <Typography variant="bodyStrong">
        {t(`moderation.outcomes.${entry.action}`)}
      </Typography>
      {entry.reason !== '' && (
        <Typography color="body">{entry.reason}</Typography>
      )}
      <Typography variant="meta" color="muted">
        {joinDetails(
          moderator?.displayName ?? unnamedActor,
          formatDayAndTime(entry.createdAt, now),
        )}
      </Typography>
    </View>
  );
}
