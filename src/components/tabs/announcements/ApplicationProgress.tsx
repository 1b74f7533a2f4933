import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../../../styles/commonStyles';
import {colors, radii, spacing} from '../../../styles/tokens';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';

const STAGES = ['application', 'shortlist', 'offer', 'result'] as const;

/** The four stages as a segmented bar. Screen readers get the state from the tag instead. */
export default function ApplicationProgress({
  currentStage,
}: {
  currentStage: (typeof STAGES)[number];
}): ReactElement {
  const {t} = useTranslation();
  const currentIndex = STAGES.indexOf(currentStage);
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {STAGES.map((stage, index) => (
        <Column key={stage} gap="xs" style={commonStyles.fill}>
          <View
            style={[styles.track, index <= currentIndex && styles.reached]}
          />
          <Typography
            maxFontSizeMultiplier={1.1}
            variant={stage === currentStage ? 'captionStrong' : 'caption'}
            color={stage === currentStage ? 'ink' : 'muted'}>
            {t(`announcements.stages.${stage}`)}
          </Typography>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  reached: {backgroundColor: colors.ink},
});
