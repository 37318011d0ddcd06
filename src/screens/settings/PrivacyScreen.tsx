import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../state/home';
import { Section } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const storage = useDevice().erasableStorage ? 'browser' : 'phoneBackup';
  const parts = ['stays', 'codes', 'photos', 'backups', storage, 'guide'] as const;
  return (
    <Screen title={t('settings.privacy.title')}>
      {parts.map((part) => (
        <Section key={part} title={t(`settings.privacy.parts.${part}.title`)}>
          <Text>{t(`settings.privacy.parts.${part}.text`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
