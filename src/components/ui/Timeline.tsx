import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {colors, sizes, spacing} from '../../styles/tokens';
import Column from './Column';
import Row from './Row';
import Tick, {type TickState} from './Tick';
import Typography from './Typography';

export interface TimelineStep {
  title: string;
  /** Shown under the title. */
  description?: string;
  /** Shown at the end of the title's line. */
  time?: string;
  state: TickState;
}

export default function Timeline({
  steps,
}: {
  steps: TimelineStep[];
}): ReactElement {
  return (
    <View>
      {steps.map(({title, description, time, state}, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={title} gap="md" align="stretch">
            <Column gap="none" align="center">
              <Tick state={state} />
              {!isLast && (
                <View
                  style={[styles.line, state === 'done' && styles.doneLine]}
                />
              )}
            </Column>
            <View style={[commonStyles.fill, !isLast && styles.spaced]}>
              <Row isWrapping justify="space-between">
                <Typography
                  variant={state === 'empty' ? 'body' : 'bodyStrong'}
                  color={state === 'empty' ? 'muted' : 'ink'}
                  style={commonStyles.shrink}>
                  {title}
                </Typography>
                {time !== undefined && (
                  <Typography variant="meta" color="muted">
                    {time}
                  </Typography>
                )}
              </Row>
              {description !== undefined && (
                <Typography variant="meta" color="muted">
                  {description}
                </Typography>
              )}
            </View>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    width: sizes.underline,
    marginVertical: spacing.xs,
    backgroundColor: colors.track,
  },
  doneLine: {backgroundColor: colors.ink},
  spaced: {paddingBottom: spacing.xxl},
});
