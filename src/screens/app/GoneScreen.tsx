import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

/** For an item or room that a link, a label or the history names but the home does not have. */
export function GoneScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.gone.title')}>
      <Text>{t('common.gone.message')}</Text>
    </Screen>
  );
}
