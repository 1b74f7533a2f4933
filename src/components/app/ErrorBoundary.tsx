import {t} from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactNode} from 'react';
import type {CrashReporter} from '../../platform/types';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Screen from '../ui/Screen';

interface Props {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export default class ErrorBoundary extends Component<Props, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title={t('common.crash.title')}
          message={t('common.crash.message')}>
          <Button
            label={t('common.retry')}
            onPress={() => this.setState({hasError: false})}
          />
        </EmptyState>
      </Screen>
    );
  }
}
