import { Component, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { earlyView } from '../platform/early-view';
import { restartApp } from '../platform/restart';
import { Banner } from './banner';
import { Empty } from './states';

interface CrashBoundaryProps {
  /** Shows a failure as a banner, and leaves the rest of the screen as it is. */
  inline?: boolean;
  children: ReactNode;
}

function Crashed({ inline, onRetry }: { inline?: boolean; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  if (inline) return <Banner tone="bad" message={t('error.partFailed')} onPress={onRetry} />;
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
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(): void {
    // The early view would cover this message.
    earlyView.takeOver();
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const retry = (): void => restartApp(() => this.setState({ crashed: false }));
    return <Crashed inline={this.props.inline} onRetry={retry} />;
  }
}

/** For a part of a screen whose code is fetched on demand, and which the screen can do without. */
export function LazyPart({ children }: { children: ReactNode }): ReactNode {
  return (
    <CrashBoundary inline>
      <Suspense>{children}</Suspense>
    </CrashBoundary>
  );
}
