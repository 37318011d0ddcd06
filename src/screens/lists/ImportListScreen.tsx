import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../core/capabilities/files';
import type { Imported } from '../../core/lists/importList';
import { letScreenDraw } from '../../core/pace';
import type { Encoding } from '../../core/lists/read/encodings';
import { openList, openTypedList, type List } from '../../core/lists/read/openList';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLeaveQuestion } from '../app/useLeaveQuestion';
import { useNavigator } from '../routes';
import { LastImportCard } from './LastImportCard';
import { LettersButton } from './LettersButton';
import { ListPreview } from './ListPreview';
import { useListProblem } from './useListProblem';

export function ImportListScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const [problem, report] = useListProblem();
  const [typed, setTyped] = useState('');
  const [typedProblem, setTypedProblem] = useState<string | null>(null);
  const [file, setFile] = useState<PickedFile | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [list, setList] = useState<List | null>(null);
  const [imported, setImported] = useState<Imported | null>(null);
  useLeaveQuestion(typed.trim() !== '');
  // The picker's copy may hold codes, so it goes as soon as it is not needed.
  useEffect(() => () => void file?.release(), [file]);

  async function read(source: PickedFile | null, encoding?: Encoding): Promise<void> {
    const roomNames = [...store.home.rooms.values()].map(({ name }) => name);
    setFile(source);
    setIsReading(true);
    try {
      await letScreenDraw();
      const opened = await (source
        ? openList(source, { roomNames, encoding })
        : openTypedList(typed, { roomNames }));
      report(opened.ok ? null : opened);
      setList(opened.ok ? opened.value : null);
    } finally {
      setIsReading(false);
    }
  }

  async function pickFile(): Promise<void> {
    const picked = await store.device.documents.pick('list');
    return picked.ok ? read(picked.value) : report(picked);
  }

  function closeList(result: Imported | null): void {
    if (result && !file) setTyped('');
    setImported(result);
    setList(null);
    setFile(null);
  }

  if (list) {
    const lettersButton =
      file && list.guessedEncoding ? (
        <LettersButton
          file={file}
          encoding={list.guessedEncoding}
          onChoose={(chosen) => read(file, chosen)}
        />
      ) : null;
    return <ListPreview list={list} onClose={closeList} lettersButton={lettersButton} />;
  }
  if (imported) {
    const isNothing = imported.added + imported.changed === 0;
    return (
      <Screen key="done" title={t('lists.import.title')}>
        <Notice
          kind="done"
          message={t(isNothing ? 'lists.import.nothingNew' : 'lists.import.done')}
        />
        <Button
          kind="filled"
          label={t('lists.import.goHome')}
          onPress={() => navigation.popToTop()}
        />
        <Button label={t('lists.import.another')} onPress={() => setImported(null)} />
        {isNothing ? null : <LastImportCard onUndone={() => setImported(null)} />}
      </Screen>
    );
  }
  return (
    <Screen key="choose" title={t('lists.import.title')}>
      <Text>{t('lists.import.intro')}</Text>
      <Button
        kind={typed.trim() ? 'outlined' : 'filled'}
        label={t('lists.import.openFile')}
        onPress={pickFile}
      />
      <Text kind="small" tone="inkSoft">
        {t('lists.import.fileKinds')}
      </Text>
      {isReading ? <Progress label={t('lists.import.reading')} share={0.1} /> : null}
      <Notice message={problem} />
      <Section>
        <Field
          label={t('lists.import.typeLabel')}
          hint={t('lists.import.typeHint')}
          lines={4}
          autoCorrect={false}
          value={typed}
          error={typedProblem}
          onChangeText={(text) => (setTyped(text), setTypedProblem(null))}
        />
        <Button
          kind={typed.trim() ? 'filled' : 'outlined'}
          label={t('lists.import.readTyped')}
          onPress={() =>
            typed.trim() ? read(null) : setTypedProblem(t('lists.import.typeNothing'))
          }
        />
      </Section>
      <LastImportCard />
    </Screen>
  );
}
