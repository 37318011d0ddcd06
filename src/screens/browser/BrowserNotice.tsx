import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export type NoticeProps = {
  notice: 'otherTab' | 'notSecure' | 'tooOld' | 'cannotStore';
  onTakeOver?: () => void;
};

/** Shown in place of the app while this tab or this browser cannot open the home. */
export function BrowserNotice({ notice, onTakeOver }: NoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t(`browser.${notice}.title`)}>
      <Text>{t(`browser.${notice}.why`)}</Text>
      <Text>{t(`browser.${notice}.whatToDo`)}</Text>
      {onTakeOver ? (
        <Button kind="filled" label={t('browser.otherTab.takeOver')} onPress={onTakeOver} />
      ) : null}
    </Screen>
  );
}
