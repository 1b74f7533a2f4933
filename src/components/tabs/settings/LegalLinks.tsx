import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {LEGAL_DOCUMENTS} from '../../../../domain/legal/documents';
import {useLanguage} from '../../../hooks/core/useLanguage';
import Row from '../../ui/Row';
import TextLink from './TextLink';

const LINKED_DOCUMENTS = ['terms', 'privacy'] as const;

export default function LegalLinks(): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  return (
    <Row gap="lg" justify="center" isWrapping>
      {LINKED_DOCUMENTS.map(name => (
        <TextLink
          key={name}
          label={LEGAL_DOCUMENTS[name][language].title}
          onPress={() => navigation.navigate('Legal', {document: name})}
        />
      ))}
    </Row>
  );
}
