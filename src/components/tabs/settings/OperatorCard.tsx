import type {ReactElement} from 'react';
import {useOperator} from '../../../hooks/settings/useOperator';
import {commonStyles} from '../../../styles/commonStyles';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import ResourceView from '../../ui/ResourceView';
import Typography from '../../ui/Typography';

export default function OperatorCard(): ReactElement {
  const state = useOperator();
  return (
    <Card>
      <ResourceView state={state}>
        {({name, address, email}) => (
          <Column gap="xs" style={commonStyles.padded}>
            <Typography selectable variant="bodyStrong">
              {name}
            </Typography>
            <Typography selectable color="body">
              {address}
            </Typography>
            <Typography selectable color="body">
              {email}
            </Typography>
          </Column>
        )}
      </ResourceView>
    </Card>
  );
}
