import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../components/atoms/Stack';
import { EmptyState } from '../components/molecules/EmptyState';
import { useTheme } from '../theme';

type Props = { onError: () => void; children: ReactNode };
type State = { hasError: boolean };

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack isFlexible justify="center" style={{ backgroundColor: colors.surface }}>
      <EmptyState
        icon={CircleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </Stack>
  );
}

/** Replaces a tree that threw while rendering with a message and a button that remounts it. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
