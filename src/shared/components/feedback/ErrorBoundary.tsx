import {Component, type ErrorInfo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {useTheme} from '@shared/theme';

import {EmptyView} from './EmptyView';
import {Column} from '../primitives/Flex';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError?: (error: Error, info: ErrorInfo) => void;
}

function CrashView({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Column flex={1} style={{backgroundColor: colors.background}}>
      <EmptyView
        illustration="error"
        title={t('common.states.crashTitle')}
        message={t('common.states.crashMessage')}
        action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
      />
    </Column>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override componentDidCatch(error: Error, info: ErrorInfo) {
    this.props.onError?.(error, info);
  }

  override render() {
    if (this.state.hasError) {
      return <CrashView onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
