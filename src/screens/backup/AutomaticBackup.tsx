import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lastBackup } from '../../core/backup/notice';
import type { BackupScheduler } from '../../core/backup/scheduler';
import { backupOnSetting, lastCloudBackupSetting } from '../../core/backup/state';
import { homeSecret } from '../../core/codes/keyring';
import { areWordsConfirmed } from '../../core/codes/recovery';
import { useBackupStatus } from '../../state/backup';
import { homeAtom, useSetting, useStore } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Toggle } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { useAsk } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { useGate } from '../codes/useGate';
import { useBackupProblem } from './useBackupProblem';
import { useFolder } from './useFolder';

/** The switch, where backups go, and how they stand. */
export function AutomaticBackup({ scheduler }: { scheduler: BackupScheduler }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const gate = useGate();
  const ask = useAsk();
  const folder = useFolder();
  const status = useBackupStatus();
  const isOn = useSetting(backupOnSetting);
  const last = lastBackup(useAtomValue(homeAtom), lastCloudBackupSetting);
  const [problem, note] = useBackupProblem();

  const reconnect =
    status.kind === 'failed' && status.problem === 'folderRevoked' ? folder?.reconnect : null;

  async function hasWords(): Promise<boolean> {
    const pass = await gate.pass({ offersWords: false });
    return pass !== null && gate.confirmWords(pass);
  }

  async function chooseFolder(): Promise<boolean> {
    const wanted = await ask({
      title: t('backup.chooseFolder'),
      message: t('backup.folderAdvice'),
      answers: [{ value: true, label: t('backup.chooseFolder'), kind: 'filled' }],
    });
    const chosen = wanted && (await folder?.choose());
    if (chosen) note(chosen.ok ? null : chosen.reason);
    return chosen?.ok === true;
  }

  async function turn(on: boolean): Promise<void> {
    if (on && !(await hasWords())) return;
    if (on && folder?.name === null && !(await chooseFolder())) return;
    const turned = await scheduler.turn(on);
    note(turned.ok ? null : turned.reason);
  }

  async function backUpNow(): Promise<void> {
    await reconnect?.();
    const isReady = areWordsConfirmed(store) && (await homeSecret(store)).ok;
    if (isReady || (await hasWords())) void scheduler.backUpNow();
  }

  const place = folder?.name
    ? t('backup.toFolder', { name: folder.name })
    : t(folder ? 'backup.toAFolder' : 'backup.toICloud');
  return (
    <>
      <Toggle label={t('backup.automatic')} detail={place} value={isOn} onChange={turn} />
      <Notice message={problem} />
      {status.kind === 'failed' ? (
        <Notice message={t('backup.failed', { reason: t(`backup.problems.${status.problem}`) })}>
          {reconnect ? (
            <Button
              label={t('backup.allowFolder')}
              onPress={() => reconnect().then(() => void scheduler.check())}
            />
          ) : null}
        </Notice>
      ) : status.kind === 'running' ? (
        <Progress
          label={t('backup.state.running')}
          share={status.done / status.total}
          onCancel={() => scheduler.cancel()}
        />
      ) : status.kind === 'off' ? null : (
        <Notice
          kind={status.kind === 'done' ? 'done' : 'info'}
          message={t(`backup.state.${status.kind}`)}
        />
      )}
      {last || isOn ? (
        <Text>{last ? t('backup.last', { when: new Date(last.at) }) : t('backup.never')}</Text>
      ) : null}
      {isOn ? (
        <ButtonRow>
          <Button kind="filled" label={t('backup.now')} onPress={backUpNow} />
          {folder ? <Button label={t('backup.changeFolder')} onPress={chooseFolder} /> : null}
        </ButtonRow>
      ) : null}
    </>
  );
}
