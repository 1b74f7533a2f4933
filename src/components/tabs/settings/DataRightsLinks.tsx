import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDataExport} from '../../../hooks/settings/useDataRights';
import Row from '../../ui/Row';
import TextLink from './TextLink';

/** Download and deletion for a pending or suspended account, which cannot open Settings. */
export default function DataRightsLinks(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {run, isPending} = useDataExport();
  return (
    <Row gap="lg" justify="center" isWrapping>
      <TextLink
        role="button"
        label={t(
          isPending ? 'settings.export.pending' : 'settings.export.action',
        )}
        isDisabled={isPending}
        onPress={run}
      />
      <TextLink
        role="button"
        label={t('settings.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Row>
  );
}
