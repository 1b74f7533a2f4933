import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PRESET_KEYS, type PresetKey} from '../../../../domain/messages/types';
import type {ProfileSummary} from '../../../../domain/profiles/types';
import {useIsClubManager} from '../../../hooks/accounts/useAccount';
import {useCommand} from '../../../hooks/core/useAction';
import {useFeedback} from '../../../hooks/core/useFeedback';
import Button from '../../ui/Button';
import Column from '../../ui/Column';
import ErrorText from '../../ui/ErrorText';
import ListRow from '../../ui/ListRow';
import Tick from '../../ui/Tick';
import Typography from '../../ui/Typography';

interface Props {
  recipient: ProfileSummary;
  onSent(): void;
}

export default function RequestForm({recipient, onSent}: Props): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const [presetKey, setPresetKey] = useState<PresetKey>(
    useIsClubManager() ? 'trial' : 'playTogether',
  );
  const {run, isPending, refusal} = useCommand('sendMessageRequest', {
    onSuccess: () => {
      onSent();
      showToast(t('messages.requests.sent'));
    },
  });
  return (
    <Column gap="md">
      <Typography color="body">
        {t('messages.requests.choosePreset', {name: recipient.displayName})}
      </Typography>
      <View role="radiogroup">
        {PRESET_KEYS.map(key => (
          <ListRow
            key={key}
            role="radio"
            aria-checked={key === presetKey}
            label={t(`messages.presets.${key}`)}
            trailing={<Tick state={key === presetKey ? 'selected' : 'empty'} />}
            onPress={() => setPresetKey(key)}
          />
        ))}
      </View>
      <ErrorText refusal={refusal} />
      <Button
        label={t('messages.requests.send')}
        isLoading={isPending}
        onPress={() => run({toId: recipient.userId, presetKey})}
      />
    </Column>
  );
}
