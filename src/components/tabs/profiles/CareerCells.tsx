import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  CAREER_STATISTICS,
  type CareerStatistics,
} from '../../../../domain/profiles/career';
import {sizes} from '../../../styles/tokens';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';

/** Larger cells would leave no room for the club's name. */
const MAX_FONT_SCALE = 1.3;

interface Props {
  values: Record<keyof CareerStatistics, string | number>;
  isHeader?: boolean;
}

/** The matches, goals and assists columns of one line of the career table. */
export default function CareerCells({
  values,
  isHeader = false,
}: Props): ReactElement {
  const {fontScale} = useWindowDimensions();
  const width = sizes.touchTarget * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Row gap="none">
      {CAREER_STATISTICS.map(name => (
        <Typography
          key={name}
          variant={isHeader ? 'label' : 'smallFigure'}
          color={isHeader ? 'muted' : 'ink'}
          align="right"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{width}}>
          {values[name]}
        </Typography>
      ))}
    </Row>
  );
}
