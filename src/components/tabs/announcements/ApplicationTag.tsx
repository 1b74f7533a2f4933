import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApplicationState} from '../../../../domain/announcements/types';
import Tag from '../../ui/Tag';

export default function ApplicationTag({
  state,
}: {
  state: ApplicationState;
}): ReactElement {
  const {t} = useTranslation();
  const isHighlighted = state === 'offered' || state === 'accepted';
  return (
    <Tag
      tone={isHighlighted ? 'accent' : 'neutral'}
      label={t(`announcements.states.${state}`)}
    />
  );
}
