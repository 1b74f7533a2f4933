import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LEGAL_DOCUMENTS} from '../../../../domain/legal/documents';
import {LEGAL_DOCUMENT_NAMES} from '../../../../domain/legal/types';
import {useLanguage} from '../../../hooks/core/useLanguage';
import LinkRow from './LinkRow';
import SettingsSection from './SettingsSection';

const DOCUMENT_ICONS = {
  terms: FileText,
  privacy: Lock,
  'child-safety': ShieldCheck,
};

export default function LegalSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  return (
    <SettingsSection title={t('settings.legal.title')}>
      {LEGAL_DOCUMENT_NAMES.map(name => (
        <LinkRow
          key={name}
          icon={DOCUMENT_ICONS[name]}
          label={LEGAL_DOCUMENTS[name][language].title}
          onPress={() => navigation.navigate('Legal', {document: name})}
        />
      ))}
    </SettingsSection>
  );
}
