import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { gateKind, gateSetting, removePin, type GatePass } from '../../core/codes/gate';
import { secretIdSetting } from '../../core/codes/keyring';
import { confirmedSecretSetting, setAsideSecretIds } from '../../core/codes/recovery';
import { revisionSetting } from '../../core/home/settings';
import { useSetting, useStore } from '../../state/home';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { useProblem } from '../app/useProblem';
import { useGate } from '../codes/useGate';
import { useRecovery } from '../codes/useRecovery';
import { useRecoveryWords } from '../codes/useRecoveryWords';

type Facts = { kind: Awaited<ReturnType<typeof gateKind>>; hasLock: boolean; hasOldCodes: boolean };

function useFacts(): Facts | undefined {
  const store = useStore();
  const gate = useSetting(gateSetting);
  const revision = useSetting(revisionSetting);
  const [facts, setFacts] = useState<Facts>();
  useEffect(() => {
    const asked = [
      gateKind(store),
      store.device.screenLock?.isSet(),
      setAsideSecretIds(store),
    ] as const;
    void Promise.all(asked).then(([kind, hasLock = false, oldIds]) =>
      setFacts({ kind, hasLock, hasOldCodes: oldIds.length > 0 }),
    );
  }, [store, gate, revision]);
  return facts;
}

export function CodeSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const facts = useFacts();
  const gate = useGate();
  const showWords = useRecoveryWords();
  const { openOldCodes } = useRecovery();
  const toast = useToast();
  const [problem, succeeded] = useProblem();
  const confirmedId = useSetting(confirmedSecretSetting);
  const isOnPaper = useSetting(secretIdSetting) === confirmedId && confirmedId !== null;

  const behindGate = (work: (pass: GatePass) => Promise<unknown>) => async () => {
    const pass = await gate.pass({ offersWords: false });
    if (pass) await work(pass);
  };

  return (
    <Screen title={t('codes.settings.title')}>
      {facts ? <Text>{t(`codes.settings.guardedBy.${facts.kind}`)}</Text> : null}
      <Row
        title={t('codes.words.title')}
        detail={t(isOnPaper ? 'codes.settings.wordsDetail' : 'codes.settings.wordsNotKept')}
        onPress={behindGate(showWords)}
      />
      {facts?.kind === 'choosePin' ? (
        <Row title={t('codes.settings.choosePin')} onPress={gate.prepare} />
      ) : null}
      {facts?.kind === 'pin' ? (
        <Row
          title={t('codes.settings.changePin')}
          onPress={behindGate(async (pass) => {
            if (await gate.changePin(pass)) toast(t('codes.pin.changed'));
          })}
        />
      ) : null}
      {facts?.kind === 'pin' && facts.hasLock ? (
        <Row
          title={t('codes.settings.removePin')}
          onPress={behindGate(async (pass) => {
            if (succeeded(await removePin(store, pass))) toast(t('codes.pin.removed'));
          })}
        />
      ) : null}
      {facts?.hasOldCodes ? (
        <Row title={t('codes.settings.oldCodes')} onPress={openOldCodes} />
      ) : null}
      <Notice message={problem} />
    </Screen>
  );
}
