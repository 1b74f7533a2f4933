import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReportReason} from '../../../../domain/moderation/types';
import ErrorText from '../../ui/ErrorText';
import Field from '../../ui/Field';
import type {ControlProps} from '../../ui/FormControl';
import ListRow from '../../ui/ListRow';
import Tick from '../../ui/Tick';

interface Props extends ControlProps<ReportReason | null> {
  reasons: ReportReason[];
}

/** The error is above the options, whose end can be out of view on a small phone. */
export default function ReasonField({
  reasons,
  value,
  error,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const label = t('moderation.report.reason');
  return (
    <Field label={label}>
      <ErrorText message={error} />
      <View role="radiogroup" aria-label={label}>
        {reasons.map(reason => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === value}
            label={t(`moderation.reasons.${reason}`)}
            description={
              reason === 'childSafety'
                ? t('moderation.report.emergency')
                : undefined
            }
            trailing={<Tick state={reason === value ? 'selected' : 'empty'} />}
            onPress={() => onChange(reason)}
          />
        ))}
      </View>
    </Field>
  );
}
