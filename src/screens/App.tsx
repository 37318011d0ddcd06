import { Provider } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../core/device';
import { HomeStore, type OpenProblem } from '../core/home/store';
import { atomsFor, useSetting, type Atoms } from '../state/home';
import { textSizeSetting, textSizes } from '../state/textSize';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ThemeProvider } from '../ui/theme';
import { Navigator } from './app/Navigator';
import { SafetyNet } from './app/SafetyNet';
import { Shell } from './app/Shell';
import { useStartUpWork } from './app/useStartUpWork';

type Opening = { atoms: Atoms } | { problem: OpenProblem } | null;

export function App({ device }: { device: Device }): ReactNode {
  const [opening, setOpening] = useState<Opening>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    void HomeStore.open(device).then((opened) =>
      setOpening(opened.ok ? { atoms: atomsFor(opened.value) } : { problem: opened.reason }),
    );
  }, [device, attempt]);

  return (
    <Shell languageTag={device.locale.languageTag}>
      {opening && 'atoms' in opening ? (
        <Provider store={opening.atoms}>
          <OpenHome />
        </Provider>
      ) : (
        opening && <CannotOpen problem={opening.problem} onRetry={() => setAttempt(attempt + 1)} />
      )}
    </Shell>
  );
}

function OpenHome(): ReactNode {
  useStartUpWork();
  return (
    <ThemeProvider enlargement={textSizes[useSetting(textSizeSetting)]}>
      <SafetyNet>{(hasCrashed) => <Navigator startsAtHome={hasCrashed} />}</SafetyNet>
    </ThemeProvider>
  );
}

function CannotOpen({ problem, onRetry }: { problem: OpenProblem; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.cannotOpen.title')}>
      <Text>{t(`common.cannotOpen.${problem}`)}</Text>
      {problem === 'unreadableDatabase' ? (
        <Button kind="filled" label={t('common.cannotOpen.tryAgain')} onPress={onRetry} />
      ) : null}
    </Screen>
  );
}
