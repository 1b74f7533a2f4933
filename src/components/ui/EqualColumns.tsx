import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import Row from './Row';

/** Lays fields or buttons side by side at equal widths. */
export default function EqualColumns({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <Row align="flex-start">
      {Children.map(
        children,
        child => child && <View style={commonStyles.fill}>{child}</View>,
      )}
    </Row>
  );
}
