import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_MESSAGE_LENGTH} from '../../../../domain/messages/conversation';
import type {MessageDraft} from '../../../hooks/messages/useMessageDraft';
import {formatRefusal} from '../../../utils/formatRefusal';
import InputBar from '../../ui/InputBar';

export default function MessageInput({
  draft,
}: {
  draft: MessageDraft;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <InputBar
      label={t('messages.chat.input')}
      sendLabel={t('messages.chat.send')}
      value={draft.text}
      maxLength={MAX_MESSAGE_LENGTH}
      error={draft.refusal ? formatRefusal(draft.refusal) : undefined}
      onChangeText={draft.setText}
      onSend={draft.send}
    />
  );
}
