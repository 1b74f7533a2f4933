import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RefusalData} from '../../../../domain/refusal';
import {useIsOnline} from '../../../hooks/core/useIsOnline';
import {useOutboxProgress} from '../../../hooks/core/useOutbox';
import {useDraftActions} from '../../../hooks/feed/useDrafts';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Column from '../../ui/Column';
import ErrorText from '../../ui/ErrorText';
import Hint from '../../ui/Hint';

interface Props {
  entry: {sequence: number; refusal: RefusalData | null};
  /** An upload can be cancelled. A request that is on its way cannot. */
  hasUnfinishedUpload?: boolean;
  onEdit(): void;
}

/** The state of an unsent share or comment, and what the user can do with it. */
export default function DraftStatus({
  entry: {sequence, refusal},
  hasUnfinishedUpload = false,
  onEdit,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isSending = useOutboxProgress(sequence) !== null && isOnline;
  const {retry, discard} = useDraftActions(sequence);
  if (isSending) {
    return hasUnfinishedUpload ? (
      <Button
        variant="secondary"
        size="small"
        label={t('media.cancelUpload')}
        onPress={discard}
      />
    ) : (
      <Hint icon={Clock} text={t('feed.draft.sending')} />
    );
  }
  return (
    <Column>
      {refusal ? (
        <ErrorText refusal={refusal} />
      ) : (
        <Hint icon={Clock} text={t('feed.draft.waiting')} />
      )}
      <ButtonRow>
        {refusal && (
          <Button
            variant="secondary"
            size="small"
            label={t('common.edit')}
            onPress={onEdit}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          label={t('common.retry')}
          onPress={retry}
        />
        <Button
          variant="danger"
          size="small"
          label={t('feed.draft.discard')}
          onPress={discard}
        />
      </ButtonRow>
    </Column>
  );
}
