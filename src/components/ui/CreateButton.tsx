import Plus from 'lucide-react-native/icons/plus';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useIsLargeText} from '../../hooks/core/useIsLargeText';
import {spacing} from '../../styles/tokens';
import Button from './Button';
import IconButton from './IconButton';

interface Props {
  label: string;
  onPress(): void;
}

/** A tab header's main action. With large text it is an icon, so that the title still fits. */
export default function CreateButton(props: Props): ReactElement {
  return useIsLargeText() ? (
    <IconButton {...props} icon={SquarePlus} />
  ) : (
    <Button {...props} size="small" icon={Plus} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: {marginLeft: spacing.xs, marginRight: spacing.md},
});
