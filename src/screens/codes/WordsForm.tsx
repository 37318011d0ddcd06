import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Secret } from '../../core/codes/secret';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';

type Props = {
  /** The secrets that the words may spell. */
  secretIds: readonly string[];
  /** May return a problem to show. */
  onSecret(secret: Secret): Promise<string | void> | void;
};

/** Takes the twelve recovery words, and points at one that is wrong. */
export function WordsForm({ secretIds, onSecret }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string | null>(null);

  async function submit(): Promise<void> {
    const { readWords } = await import('../../core/codes/words');
    const reading = await readWords(text, secretIds);
    if (reading.ok) setProblem((await onSecret(reading.value)) ?? null);
    else if (reading.reason === 'wordCount') setProblem(t('codes.words.wordCount', reading));
    else setProblem(t(`codes.words.${reading.reason}`, { position: 0, word: '', ...reading }));
  }

  return (
    <>
      <Field
        label={t('codes.words.field')}
        hint={t('codes.words.fieldHint')}
        secret="shown"
        lines={4}
        value={text}
        error={problem}
        onChangeText={(typed) => (setText(typed), setProblem(null))}
      />
      <Button kind="filled" label={t('codes.words.use')} onPress={submit} />
    </>
  );
}
