import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { confirmedSecretSetting } from '../../core/codes/recovery';
import type { Secret } from '../../core/codes/secret';
import { wordCount, wordsOf } from '../../core/codes/words';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { useOnLeaving } from '../app/useOnLeaving';
import { HandOverButtons } from '../guide/HandOverButtons';
import { useRecoverySheet } from './useRecoverySheet';

type Props = { secret: Secret; onChecked(): void; onHide(): void };

export function RecoveryWords({ secret, onChecked, onHide }: Props): ReactNode {
  const { t } = useTranslation();
  const { stacked } = useTheme();
  const [step, setStep] = useState<'read' | 'check' | 'covered'>('read');
  const words = wordsOf(secret);
  const sheet = useRecoverySheet(secret);
  // Printing leaves the app too, so go on to the check, but never back to the words from there.
  useOnLeaving(() => setStep('covered'));

  if (step !== 'read') {
    return (
      <WordsCheck secret={secret} onChecked={onChecked}>
        <Button
          kind="quiet"
          label={t(step === 'check' ? 'codes.words.seeAgain' : 'codes.words.later')}
          onPress={step === 'check' ? () => setStep('read') : onHide}
        />
      </WordsCheck>
    );
  }
  return (
    <>
      <Text>{t('codes.words.why')}</Text>
      <Card>
        <View style={styles.words}>
          {words.map((word, index) => (
            <Text key={index} face="code" style={stacked ? styles.wholeLine : styles.halfLine}>
              {t('codes.words.numbered', { number: index + 1, word })}
            </Text>
          ))}
        </View>
      </Card>
      <Text>{t('codes.sheet.offer')}</Text>
      {sheet?.ok ? <HandOverButtons file={sheet.value} isSecondary /> : null}
      <Notice message={sheet?.ok === false ? t('codes.sheet.failed') : null} />
      <Text face="bold">{t('codes.words.keepApart')}</Text>
      <Button kind="filled" label={t('codes.words.written')} onPress={() => setStep('check')} />
    </>
  );
}

/** One position in each half of the list, from 1. */
function twoPositions(): number[] {
  const half = wordCount / 2;
  return [0, half].map((start) => start + 1 + Math.floor(Math.random() * half));
}

type CheckProps = { secret: Secret; onChecked(): void; children: ReactNode };

function WordsCheck({ secret, onChecked, children }: CheckProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [positions] = useState(twoPositions);
  const [typed, setTyped] = useState<Record<number, string>>({});
  const [wrong, setWrong] = useState<number[]>([]);
  const [problem, setProblem] = useState<string | null>(null);

  async function check(): Promise<void> {
    const words = wordsOf(secret);
    const letters = (number: number): string =>
      (typed[number] ?? '').toLowerCase().replace(/[^a-z]/g, '');
    const misses = positions.filter((number) => letters(number) !== words[number - 1]);
    setWrong(misses);
    if (misses.length > 0) return;
    const saved = await store.set(confirmedSecretSetting, secret.id);
    if (saved.ok) onChecked();
    else setProblem(t(`problems.${saved.reason}`));
  }

  return (
    <>
      <Text>{t('codes.words.checkWhy')}</Text>
      {positions.map((number, index) => (
        <Field
          key={number}
          autoFocus={index === 0}
          secret="shown"
          label={t('codes.words.wordNumber', { number })}
          value={typed[number] ?? ''}
          error={wrong.includes(number) ? t('codes.words.checkWrong', { number }) : null}
          onChangeText={(text) => setTyped({ ...typed, [number]: text })}
        />
      ))}
      <Notice message={problem} />
      <Button kind="filled" label={t('codes.words.check')} onPress={check} />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.tight },
  halfLine: { width: '50%', minWidth: 150 },
  wholeLine: { width: '100%' },
});
