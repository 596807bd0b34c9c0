// Replaces a tree that threw while rendering with a screen that restarts it.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { EmptyState, LargeTitleHeader, Screen } from '..';
import { translate } from '../../i18n';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen header={<LargeTitleHeader title={translate('common.appName')} />}>
        <EmptyState
          icon={TriangleAlert}
          title={translate('account.crash.title')}
          message={translate('account.crash.message')}
          action={{
            label: translate('common.tryAgain'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
