import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {MAX_NAME_LENGTH} from '../../../../domain/limits';
import {searchKey} from '../../../../domain/text';
import {useNeighbourhoods} from '../../../hooks/matches/useMatchLists';
import Chip from '../../ui/Chip';
import type {ControlProps} from '../../ui/FormControl';
import Row from '../../ui/Row';
import TextField from '../../ui/TextField';

const MAX_SUGGESTIONS = 30;

interface Props extends ControlProps<string> {
  city: string;
  districts: string[];
}

/** Free text, with the districts' neighbourhoods as suggestions. */
export default function NeighbourhoodField({
  city,
  districts,
  value,
  error,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const names = useNeighbourhoods(city, districts);
  const typedKey = searchKey(value);
  const suggestions = names.includes(value)
    ? []
    : names
        .filter(name => searchKey(name).includes(typedKey))
        .slice(0, MAX_SUGGESTIONS);
  return (
    <View>
      <TextField
        label={t('matches.fields.neighbourhood')}
        value={value}
        error={error}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={onChange}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        <Row>
          {suggestions.map(name => (
            <Chip key={name} label={name} onPress={() => onChange(name)} />
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}
