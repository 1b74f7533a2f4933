import Clock from 'lucide-react-native/icons/clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnsentChanges} from '../../../hooks/profiles/useUnsentChanges';
import {joinDetails} from '../../../utils/formatProfile';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Card from '../../ui/Card';
import ErrorText from '../../ui/ErrorText';
import Hint from '../../ui/Hint';
import Typography from '../../ui/Typography';

export default function UnsentChanges(): ReactNode {
  const {t} = useTranslation();
  return useUnsentChanges().map(
    ({sequence, title, refusal, openEditor, discardChange}) =>
      refusal ? (
        <Card key={sequence} isPadded>
          <Typography variant="bodyStrong">{title}</Typography>
          <ErrorText refusal={refusal} />
          <ButtonRow>
            <Button
              variant="secondary"
              size="small"
              label={t('profiles.pending.discard')}
              onPress={discardChange}
            />
            {openEditor && (
              <Button
                size="small"
                label={t('common.edit')}
                onPress={openEditor}
              />
            )}
          </ButtonRow>
        </Card>
      ) : (
        <Hint
          key={sequence}
          icon={Clock}
          text={joinDetails(title, t('profiles.pending.waiting'))}
        />
      ),
  );
}
