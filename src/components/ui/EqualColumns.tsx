import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {useIsLargeText} from '../../hooks/core/useIsLargeText';
import {commonStyles} from '../../styles/commonStyles';
import Column from './Column';
import Row from './Row';

/** Lays fields side by side at equal widths, or one under another with large text. */
export default function EqualColumns({
  children,
}: PropsWithChildren): ReactElement {
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    return <Column gap="md">{children}</Column>;
  }
  return (
    <Row align="flex-start">
      {Children.map(
        children,
        child => child && <View style={commonStyles.fill}>{child}</View>,
      )}
    </Row>
  );
}
