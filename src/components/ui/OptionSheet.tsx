import {FlashList} from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {searchKey} from '../../../domain/text';
import {commonStyles} from '../../styles/commonStyles';
import ListRow from './ListRow';
import Sheet, {type SheetProps} from './Sheet';
import TextField from './TextField';
import Tick from './Tick';
import Typography from './Typography';

export interface Option<Value> {
  value: Value;
  label: string;
}

export function toOptions(names: readonly string[]): Option<string>[] {
  return names.map(name => ({value: name, label: name}));
}

interface Props<Value> extends SheetProps {
  options: Option<Value>[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
}

/** Longer lists get a search field. */
const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export default function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');

  const renderOption = ({value, label}: Option<Value>): ReactElement => (
    <ListRow
      role="radio"
      aria-checked={value === selectedValue}
      label={label}
      trailing={value === selectedValue && <Tick state="selected" />}
      onPress={() => {
        onSelect(value);
        sheetProps.onClose();
      }}
    />
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps}>
        <View role="radiogroup">
          {options.map(option => (
            <View key={option.label}>{renderOption(option)}</View>
          ))}
        </View>
      </Sheet>
    );
  }
  const queryKey = searchKey(query);
  const matchingOptions = queryKey
    ? options.filter(({label}) => searchKey(label).includes(queryKey))
    : options;
  return (
    <Sheet {...sheetProps} isFullHeight onHidden={() => setQuery('')}>
      <View style={commonStyles.padded}>
        <TextField
          label={t('common.search')}
          icon={Search}
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={matchingOptions}
        keyExtractor={({label}) => label}
        renderItem={({item}) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={commonStyles.gutter}
        ListEmptyComponent={
          <Typography color="muted">{t('common.noResults')}</Typography>
        }
      />
    </Sheet>
  );
}
