import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  isLegalDocumentName,
  LEGAL_DOCUMENTS,
} from '../../../../domain/legal/documents';
import type {LegalDocumentName} from '../../../../domain/legal/types';
import LegalSectionView from '../../../components/tabs/settings/LegalSectionView';
import OperatorCard from '../../../components/tabs/settings/OperatorCard';
import Column from '../../../components/ui/Column';
import Header from '../../../components/ui/Header';
import Screen from '../../../components/ui/Screen';
import ScrollContent from '../../../components/ui/ScrollContent';
import SectionHeading from '../../../components/ui/SectionHeading';
import Typography from '../../../components/ui/Typography';
import {useLanguage} from '../../../hooks/core/useLanguage';
import {spacing} from '../../../styles/tokens';
import {formatFullDate} from '../../../utils/formatTime';

export default function LegalScreen({
  route: {params},
}: StaticScreenProps<{document: LegalDocumentName}>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  // A link can carry any string as the parameter.
  const legalDocument =
    LEGAL_DOCUMENTS[
      isLegalDocumentName(params.document) ? params.document : 'terms'
    ];
  const {title, summary, sections, operatorHeading} = legalDocument[language];
  return (
    <Screen header={<Header />}>
      <ScrollContent tabIndex={0} contentContainerStyle={styles.content}>
        <Column>
          <Typography role="heading" variant="hero">
            {title}
          </Typography>
          <Typography variant="lead">{summary}</Typography>
          <Typography variant="meta" color="muted">
            {t('settings.legal.version', {
              date: formatFullDate(legalDocument.version),
            })}
          </Typography>
        </Column>
        {sections.map(section => (
          <LegalSectionView key={section.heading} {...section} />
        ))}
        <Column>
          <SectionHeading title={operatorHeading} />
          <OperatorCard />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xxl},
});
