import type {ReactElement} from 'react';
import {commonStyles} from '../../styles/commonStyles';
import Icon, {type IconGlyph} from './Icon';
import Row from './Row';
import Typography from './Typography';

interface Props {
  icon: IconGlyph;
  text: string;
  isCentered?: boolean;
}

export default function Hint({icon, text, isCentered}: Props): ReactElement {
  return (
    <Row align="flex-start" justify={isCentered ? 'center' : undefined}>
      <Icon glyph={icon} size="inline" color="muted" />
      <Typography variant="meta" color="muted" style={commonStyles.shrink}>
        {text}
      </Typography>
    </Row>
  );
}
