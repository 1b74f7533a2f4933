import type {ReactElement, ReactNode} from 'react';
import {commonStyles} from '../../styles/commonStyles';
import CountBadge from './CountBadge';
import Row from './Row';
import Typography from './Typography';

interface Props {
  title: string;
  count?: number;
  isCountHighlighted?: boolean;
  trailing?: ReactNode;
}

export default function SectionHeading({
  title,
  count = 0,
  isCountHighlighted = false,
  trailing,
}: Props): ReactElement {
  return (
    <Row isWrapping justify="space-between">
      <Row style={commonStyles.shrink}>
        <Typography
          role="heading"
          variant="heading"
          style={commonStyles.shrink}>
          {title}
        </Typography>
        <CountBadge count={count} isMuted={!isCountHighlighted} />
      </Row>
      {trailing}
    </Row>
  );
}
