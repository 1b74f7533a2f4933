import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {commonStyles} from '../../../styles/commonStyles';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';

interface Props {
  label: string;
  role?: 'link' | 'button';
  isDisabled?: boolean;
  onPress(): void;
}

export default function TextLink({
  label,
  role = 'link',
  isDisabled,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role={role}
      disabled={isDisabled}
      onPress={onPress}
      style={commonStyles.center}>
      <Typography variant="meta" color="body" style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {textDecorationLine: 'underline'},
});
