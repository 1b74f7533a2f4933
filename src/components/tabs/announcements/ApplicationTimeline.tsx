import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getHistory} from '../../../../domain/announcements/history';
import type {
  Application,
  ApplicationState,
} from '../../../../domain/announcements/types';
import {toTurkeyDate} from '../../../../domain/time';
import {spacing} from '../../../styles/tokens';
import {formatDate, getRelativeDayName} from '../../../utils/formatTime';
import type {TickState} from '../../ui/Tick';
import Timeline, {type TimelineStep} from '../../ui/Timeline';

const LAST_TICK_BY_STATE: Record<ApplicationState, TickState> = {
  submitted: 'current',
  shortlisted: 'current',
  offered: 'current',
  accepted: 'selected',
  rejected: 'failed',
  withdrawn: 'failed',
};

const REMAINING_STEP_KEYS = {
  submitted: ['stages.shortlist', 'stages.offer', 'yourDecision'],
  shortlisted: ['stages.offer', 'yourDecision'],
  offered: ['yourDecision'],
  accepted: [],
  rejected: [],
  withdrawn: [],
} as const;

function formatEventDate(date: string): string {
  return getRelativeDayName(date, Date.now()) ?? formatDate(date, 'D MMM');
}

export default function ApplicationTimeline({
  application,
}: {
  application: Application;
}): ReactElement {
  const {t} = useTranslation();
  const pastSteps = getHistory(application).map(
    ({event, timestamp}): TimelineStep => ({
      title: t(`announcements.events.${event}`),
      time: formatEventDate(toTurkeyDate(timestamp)),
      state:
        event === application.lastEvent
          ? LAST_TICK_BY_STATE[application.state]
          : 'done',
    }),
  );
  const remainingSteps = REMAINING_STEP_KEYS[application.state].map(
    (key): TimelineStep => ({title: t(`announcements.${key}`), state: 'empty'}),
  );
  return (
    <View style={styles.timeline}>
      <Timeline steps={[...pastSteps, ...remainingSteps]} />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {paddingLeft: spacing.md, paddingVertical: spacing.xs},
});
