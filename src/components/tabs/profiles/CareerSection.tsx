import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_CAREER_ENTRIES} from '../../../../domain/profiles/career';
import type {Profile} from '../../../../domain/profiles/types';
import {useFeedback} from '../../../hooks/core/useFeedback';
import {useCareer} from '../../../hooks/profiles/useCareer';
import Button from '../../ui/Button';
import Column from '../../ui/Column';
import Hint from '../../ui/Hint';
import ResourceView from '../../ui/ResourceView';
import SectionHeading from '../../ui/SectionHeading';
import Typography from '../../ui/Typography';
import CareerCells from './CareerCells';
import CareerTable from './CareerTable';

interface Props {
  profile: Profile;
  isOwn: boolean;
}

export default function CareerSection({profile, isOwn}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showRefusal} = useFeedback();
  const state = useCareer(profile.userId);
  const rows = state.data ?? [];
  const columnTitles = {
    matches: t('profiles.careerTable.matches'),
    goals: t('profiles.careerTable.goals'),
    assists: t('profiles.careerTable.assists'),
  };
  const addEntry = (): void =>
    rows.length < MAX_CAREER_ENTRIES
      ? navigation.navigate('CareerEntry', {})
      : showRefusal({
          code: 'careerLimitReached',
          params: {maxCount: MAX_CAREER_ENTRIES},
        });
  return (
    <Column>
      <SectionHeading
        title={t('profiles.careerTable.title')}
        trailing={
          rows.length > 0 && <CareerCells isHeader values={columnTitles} />
        }
      />
      <ResourceView state={state}>
        {() =>
          rows.length > 0 ? (
            <CareerTable rows={rows} isEditable={isOwn} />
          ) : (
            <Typography color="muted">
              {t(isOwn ? 'profiles.career.ownEmpty' : 'profiles.career.empty')}
            </Typography>
          )
        }
      </ResourceView>
      {rows.some(({isConfirmed}) => isConfirmed) && (
        <Hint icon={CircleCheck} text={t('profiles.careerTable.confirmed')} />
      )}
      {profile.playedMatchCount > 0 && (
        <Hint
          icon={CalendarDays}
          text={t('profiles.playedMatches', {count: profile.playedMatchCount})}
        />
      )}
      {isOwn && (
        <Button
          variant="secondary"
          size="small"
          icon={Plus}
          label={t('profiles.career.add')}
          onPress={addEntry}
        />
      )}
    </Column>
  );
}
