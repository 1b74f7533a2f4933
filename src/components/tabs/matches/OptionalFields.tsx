import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NOTE_LENGTH} from '../../../../domain/limits';
import {TEAM_SIZES} from '../../../../domain/matches/details';
import {MATCH_LEVELS} from '../../../../domain/matches/types';
import type {MatchFormApi} from '../../../hooks/matches/useMatchForm';
import EqualColumns from '../../ui/EqualColumns';
import FormControl from '../../ui/FormControl';
import FormTextField from '../../ui/FormTextField';
import SectionHeading from '../../ui/SectionHeading';
import SelectField from '../../ui/SelectField';

export default function OptionalFields({
  form: {control},
}: {
  form: MatchFormApi;
}): ReactElement {
  const {t} = useTranslation();
  const emptyOption = {value: null, label: t('matches.fields.unspecified')};
  return (
    <>
      <SectionHeading title={t('matches.fields.optional')} />
      <EqualColumns>
        <FormControl control={control} name="teamSize">
          {props => (
            <SelectField
              {...props}
              label={t('matches.fields.teamSize')}
              options={[
                emptyOption,
                ...TEAM_SIZES.map(size => ({
                  value: size,
                  label: `${size}v${size}`,
                })),
              ]}
            />
          )}
        </FormControl>
        <FormControl control={control} name="level">
          {props => (
            <SelectField
              {...props}
              label={t('matches.fields.level')}
              options={[
                emptyOption,
                ...MATCH_LEVELS.map(level => ({
                  value: level,
                  label: t(`matches.levels.${level}`),
                })),
              ]}
            />
          )}
        </FormControl>
      </EqualColumns>
      <FormTextField
        control={control}
        name="fee"
        label={t('matches.fields.fee')}
        hint={t('matches.fields.feeHint')}
        inputMode="numeric"
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('matches.fields.note')}
        placeholder={t('matches.fields.notePlaceholder')}
        characterLimit={MAX_NOTE_LENGTH}
      />
    </>
  );
}
