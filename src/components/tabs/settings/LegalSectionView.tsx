import type {ReactElement} from 'react';
import type {LegalSection} from '../../../../domain/legal/types';
import {commonStyles} from '../../../styles/commonStyles';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import SectionHeading from '../../ui/SectionHeading';
import Typography from '../../ui/Typography';

export default function LegalSectionView({
  heading,
  text,
  items = [],
}: LegalSection): ReactElement {
  return (
    <Column>
      <SectionHeading title={heading} />
      {text !== undefined && <Typography color="body">{text}</Typography>}
      {items.map(item => (
        <Row key={item} align="flex-start">
          <Typography aria-hidden color="muted">
            •
          </Typography>
          <Typography color="body" style={commonStyles.fill}>
            {item}
          </Typography>
        </Row>
      ))}
    </Column>
  );
}
