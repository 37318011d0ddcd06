import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { UnexpectedErrorContext } from '../../ui/unexpectedError';

type Props = { children(hasCrashed: boolean): ReactNode };
type State = { phase: 'running' | 'crashed' | 'restarted' };

/** Turns an unexpected error, in rendering or in a handler, into a calm screen with a way back. */
export class SafetyNet extends Component<Props, State> {
  override state: State = { phase: 'running' };

  static getDerivedStateFromError(): State {
    return { phase: 'crashed' };
  }

  private readonly report = (error: unknown): void => {
    console.error(error);
    this.setState({ phase: 'crashed' });
  };

  override render(): ReactNode {
    if (this.state.phase === 'crashed') {
      return <CrashScreen onGoHome={() => this.setState({ phase: 'restarted' })} />;
    }
    return (
      <UnexpectedErrorContext value={this.report}>
        {this.props.children(this.state.phase === 'restarted')}
      </UnexpectedErrorContext>
    );
  }
}

function CrashScreen({ onGoHome }: { onGoHome(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.crash.title')}>
      <Text>{t('common.crash.message')}</Text>
      <Button kind="filled" label={t('common.crash.goHome')} onPress={onGoHome} />
    </Screen>
  );
}
