import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { restartApp } from '../platform/restart';
import { savedView } from '../platform/saved-view';
import { Empty } from './states';

function Crashed({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Empty
      icon="alert-circle"
      tone="bad"
      title={t('error.crashTitle')}
      message={t('error.crashBody')}
      action={{ label: t('action.retry'), onPress: onRetry }}
    />
  );
}

/** Catches a screen that fails to draw, most often one whose code could not be fetched. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(): void {
    savedView.forget();
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => restartApp(() => this.setState({ crashed: false }))} />;
  }
}
