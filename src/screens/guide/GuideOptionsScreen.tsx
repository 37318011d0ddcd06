import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { guideChoicesSetting, type GuideChoices } from '../../core/guide/choices';
import { readSetting, writeSetting } from '../../core/home/settings';
import { ok } from '../../core/outcome';
import { paperOf } from '../../core/pdf/paper';
import { useSetting, useStore } from '../../state/home';
import { Section } from '../../ui/Card';
import { Choice, Toggle } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useProblem } from '../app/useProblem';

export function GuideOptionsScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const choices = useSetting(guideChoicesSetting);
  const [problem, succeeded] = useProblem();
  const choose = async (change: Partial<GuideChoices>): Promise<boolean> =>
    succeeded(
      await store.change((edit) => {
        const earlier = readSetting(edit.home, guideChoicesSetting);
        return ok(writeSetting(edit, guideChoicesSetting, { ...earlier, ...change }));
      }),
    );

  return (
    <Screen title={t('guide.options.title')}>
      <Notice message={problem} />
      <Choice
        label={t('guide.options.paper')}
        options={(['letter', 'a4'] as const).map((value) => ({
          value,
          label: t(`guide.options.${value}`),
        }))}
        value={choices.paper ?? paperOf(store.device.locale.country)}
        onChange={(paper) => choose({ paper })}
      />
      <Section>
        <Toggle
          label={t('guide.options.largePrint')}
          value={choices.largePrint}
          onChange={(largePrint) => choose({ largePrint })}
        />
        <Toggle
          label={t('guide.options.photos')}
          value={choices.photos}
          onChange={(photos) => choose({ photos })}
        />
        <Toggle
          label={t('guide.options.password')}
          detail={t('guide.options.passwordDetail')}
          value={choices.asksForPassword}
          onChange={(asksForPassword) => choose({ asksForPassword })}
        />
      </Section>
    </Screen>
  );
}
