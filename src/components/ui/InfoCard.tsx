import type {ReactElement} from 'react';
import {commonStyles} from '../../styles/commonStyles';
import type {ColorName} from '../../styles/tokens';
import Card from './Card';
import Column from './Column';
import Icon, {type IconGlyph} from './Icon';
import Row from './Row';
import Typography from './Typography';

interface Props {
  icon: IconGlyph;
  iconColor?: ColorName;
  title: string;
  message?: string;
}

export default function InfoCard({
  icon,
  iconColor = 'accent',
  title,
  message,
}: Props): ReactElement {
  return (
    <Card isPadded>
      <Row gap="md" align="flex-start">
        <Icon glyph={icon} size="bar" color={iconColor} />
        <Column gap="xs" style={commonStyles.fill}>
          <Typography variant="bodyStrong">{title}</Typography>
          {message !== undefined && (
            <Typography variant="meta" color="body">
              {message}
            </Typography>
          )}
        </Column>
      </Row>
    </Card>
  );
}
