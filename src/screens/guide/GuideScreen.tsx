import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/Screen';

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Guide')} />;
}
