import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { ScreenFrame } from '@/shared/ui/screen-frame';
import { SupportCallButton } from '@/shared/ui/support-call-button';

type ErrorBoundaryProps = PropsWithChildren<{ onError(error: unknown): void }>;
type ErrorBoundaryState = { hasError: boolean };

/** Replaces a tree that failed to render. Restarting mounts it again at its first screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <ScreenFrame
      footer={
        <>
          <Button label={t('crash.restart')} onPress={onRestart} />
          <SupportCallButton showNumber />
        </>
      }
    >
      <EmptyState icon="bug" tone="danger" title={t('crash.title')} message={t('crash.message')} />
    </ScreenFrame>
  );
}
