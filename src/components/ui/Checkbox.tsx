import type {ReactElement} from 'react';
import {View} from 'react-native';
import ErrorText from './ErrorText';
import type {ControlProps} from './FormControl';
import ListRow from './ListRow';
import Tick from './Tick';

interface Props extends ControlProps<boolean> {
  label: string;
  description?: string;
}

export default function Checkbox({
  label,
  description,
  value,
  error,
  onChange,
}: Props): ReactElement {
  return (
    <View>
      <ListRow
        role="checkbox"
        aria-checked={value}
        label={label}
        description={description}
        trailing={<Tick isSquare state={value ? 'selected' : 'empty'} />}
        onPress={() => onChange(!value)}
      />
      <ErrorText message={error} />
    </View>
  );
}
