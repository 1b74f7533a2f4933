import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {commonStyles} from '../../../styles/commonStyles';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Typography from '../../ui/Typography';

interface Props {
  title: string;
  footnote?: string;
  /** One row per child. */
  children: ReactNode;
}

export default function SettingsSection({
  title,
  footnote,
  children,
}: Props): ReactElement {
  return (
    <Column>
      <Typography role="heading" variant="metaStrong" color="muted">
        {title}
      </Typography>
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <View
            style={[commonStyles.gutter, index > 0 && commonStyles.borderTop]}>
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Typography variant="meta" color="muted">
          {footnote}
        </Typography>
      )}
    </Column>
  );
}
