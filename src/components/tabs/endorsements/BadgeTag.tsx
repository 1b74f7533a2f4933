import Award from 'lucide-react-native/icons/award';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {getBestBadge} from '../../../../domain/matches/responder';
import {joinDetails} from '../../../utils/formatProfile';
import Tag from '../../ui/Tag';

type Props = NonNullable<ReturnType<typeof getBestBadge>>;

export default function BadgeTag({attribute, badge}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Tag
      icon={Award}
      label={joinDetails(
        t(`common.attributes.${attribute}`),
        t(`common.badges.${badge}`),
      )}
    />
  );
}
