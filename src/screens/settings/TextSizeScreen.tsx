import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting, useStore } from '../../state/home';
import { textSizes, textSizeSetting, type TextSize } from '../../state/textSize';
import { Section } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useProblem } from '../app/useProblem';
import { AnswerTag } from '../item/WhereTag';

const sizes = Object.keys(textSizes) as TextSize[];

export function TextSizeScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [problem, report] = useProblem();
  return (
    <Screen title={t('settings.textSize.title')}>
      <Choice
        label={t('settings.textSize.title')}
        labelHidden
        options={sizes.map((value) => ({ value, label: t(`settings.textSize.sizes.${value}`) }))}
        value={useSetting(textSizeSetting)}
        onChange={(size) => store.set(textSizeSetting, size).then(report)}
      />
      <Notice message={problem} />
      <Section title={t('settings.textSize.preview')}>
        <AnswerTag answer={t('settings.textSize.previewWhere')} />
        <Text>{t('settings.textSize.detail')}</Text>
      </Section>
    </Screen>
  );
}
