import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  sumCareerStatistics,
  type CareerRow,
} from '../../../../domain/profiles/career';
import {useOpenProfile} from '../../../hooks/profiles/useOpenProfile';
import {commonStyles} from '../../../styles/commonStyles';
import {sizes} from '../../../styles/tokens';
import Row from '../../ui/Row';
import Typography from '../../ui/Typography';
import CareerCells from './CareerCells';
import CareerTableRow from './CareerTableRow';

interface Props {
  rows: CareerRow[];
  /** A row opens its editor instead of its club's page. */
  isEditable: boolean;
}

export default function CareerTable({rows, isEditable}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openProfile = useOpenProfile();
  const getPressHandler = ({
    id,
    clubId,
  }: CareerRow): (() => void) | undefined => {
    if (isEditable) {
      return () => navigation.navigate('CareerEntry', {entryId: id});
    }
    return clubId
      ? () => openProfile({userId: clubId, kind: 'club'})
      : undefined;
  };
  return (
    <View>
      {rows.map(row => (
        <CareerTableRow key={row.id} row={row} onPress={getPressHandler(row)} />
      ))}
      <Row accessible style={[commonStyles.borderTop, styles.totals]}>
        <Typography variant="metaStrong" style={commonStyles.fill}>
          {t('profiles.careerTable.total')}
        </Typography>
        <CareerCells values={sumCareerStatistics(rows)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({totals: {minHeight: sizes.touchTarget}});
