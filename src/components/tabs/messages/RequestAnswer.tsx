import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IncomingRequest} from '../../../../domain/messages/types';
import {useRequestAnswers} from '../../../hooks/messages/useMessageRequests';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Column from '../../ui/Column';
import ErrorText from '../../ui/ErrorText';
import Typography from '../../ui/Typography';

interface Props extends IncomingRequest {
  onAnswered?(): void;
}

/** A request's preset message, with its Decline and Accept buttons. */
export default function RequestAnswer({
  request: {fromId, presetKey},
  sender,
  onAnswered,
}: Props): ReactElement {
  const {t} = useTranslation();
  const answers = useRequestAnswers(onAnswered);
  return (
    <Column>
      <Typography variant="lead">
        “{t(`messages.presets.${presetKey}`)}”
      </Typography>
      <ErrorText refusal={answers.accept.refusal ?? answers.decline.refusal} />
      <ButtonRow>
        {(['decline', 'accept'] as const).map(answer => (
          <Button
            key={answer}
            size="small"
            variant={answer === 'accept' ? 'primary' : 'secondary'}
            label={t(`messages.requests.${answer}`)}
            accessibilityLabel={`${t(`messages.requests.${answer}`)}: ${sender.displayName}`}
            isLoading={answers[answer].isPending}
            onPress={() => answers[answer].run({fromId})}
          />
        ))}
      </ButtonRow>
    </Column>
  );
}
