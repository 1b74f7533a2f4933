import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getAvailableActions} from '../../../../domain/moderation/cases';
import CaseActions from '../../../components/tabs/moderation/CaseActions';
import CaseContent from '../../../components/tabs/moderation/CaseContent';
import DecisionSheet from '../../../components/tabs/moderation/DecisionSheet';
import Header from '../../../components/ui/Header';
import ResourceView from '../../../components/ui/ResourceView';
import Screen from '../../../components/ui/Screen';
import {useReportCase} from '../../../hooks/moderation/useConsole';
import {useDecisionForm} from '../../../hooks/moderation/useDecisionForm';

export default function ReportCaseScreen({
  route,
}: StaticScreenProps<{caseId: string}>): ReactElement {
  const {t} = useTranslation();
  const state = useReportCase(route.params.caseId);
  const decision = useDecisionForm();
  const view = state.data;
  return (
    <Screen
      header={<Header title={t('moderation.case.title')} />}
      footer={
        view && (
          <CaseActions
            reportCase={view.reportCase}
            actions={getAvailableActions(view.status)}
            onSelect={decision.open}
          />
        )
      }>
      <ResourceView state={state}>
        {data => <CaseContent view={data} />}
      </ResourceView>
      <DecisionSheet decision={decision} />
    </Screen>
  );
}
