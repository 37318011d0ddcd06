import { useAtomValue } from 'jotai';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { removeExport } from '../../core/home/exports';
import { exportList, type Exported } from '../../core/lists/exportList';
import { itemsAtom, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useOnLeaving } from '../app/useOnLeaving';
import { useProblem } from '../app/useProblem';
import { useGate } from '../codes/useGate';
import { HandOverButtons } from '../guide/HandOverButtons';

export function ExportListScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const gate = useGate();
  const items = [...useAtomValue(itemsAtom).values()];
  const [problem, succeeded] = useProblem();
  const [withPhotos, setWithPhotos] = useState(false);
  const [withCodes, setWithCodes] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [made, setMade] = useState<Exported | null>(null);
  const [isOffered, setIsOffered] = useState(false);
  const isOpen = useRef(true);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);
  useEffect(() => () => void (made && removeExport(store.device, made.file)), [made, store]);
  // Whoever picks the phone up next must pass the gate too. The file stays, since the app
  // that it is being shared with may still be reading it.
  useOnLeaving(() => withCodes && setIsOffered(false));

  async function make(): Promise<void> {
    const pass = withCodes ? await gate.pass() : undefined;
    if (pass === null) return;
    setProgress(0);
    const name = t('lists.export.fileName', { when: store.device.clock.now() });
    const exported = await exportList(store, { name, withPhotos, pass, onProgress: setProgress });
    setProgress(null);
    succeeded(exported);
    if (!exported.ok) return;
    if (!isOpen.current) return removeExport(store.device, exported.value.file);
    setMade(exported.value);
    setIsOffered(true);
  }

  const title = t('lists.export.title');
  const codesWarning = (
    <Notice kind="info" message={withCodes ? t('lists.export.codesWarning') : null} />
  );
  if (progress !== null) {
    return (
      <Screen title={title}>
        <Progress label={t('lists.export.making')} share={progress} />
      </Screen>
    );
  }
  if (made && isOffered) {
    return (
      <Screen key="made" title={title}>
        <Notice kind="done" message={t('lists.export.done')} />
        {(['codesMissing', 'photosMissing'] as const).map((kind) => (
          <Notice
            key={kind}
            message={made[kind] > 0 ? t(`lists.export.${kind}`, { count: made[kind] }) : null}
          />
        ))}
        {codesWarning}
        <HandOverButtons file={made.file} />
        <Button kind="quiet" label={t('lists.export.again')} onPress={() => setIsOffered(false)} />
      </Screen>
    );
  }
  if (items.length === 0) {
    return (
      <Screen title={title}>
        <Text>{t('lists.export.empty')}</Text>
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <Text>{t('lists.export.intro', { count: items.length })}</Text>
      {items.some(({ photos }) => photos.length > 0) ? (
        <Toggle
          label={t('lists.export.withPhotos')}
          detail={t('lists.export.withPhotosDetail')}
          value={withPhotos}
          onChange={setWithPhotos}
        />
      ) : null}
      {items.some(({ hasCode }) => hasCode) ? (
        <Toggle label={t('lists.export.withCodes')} value={withCodes} onChange={setWithCodes} />
      ) : null}
      {codesWarning}
      <Button kind="filled" label={t('lists.export.make')} onPress={make} />
      <Notice message={problem} />
      <Text kind="small" tone="inkSoft">
        {t('lists.export.notABackup')}
      </Text>
    </Screen>
  );
}
