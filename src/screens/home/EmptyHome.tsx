import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { clearOfHole, Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useNavigator } from '../routes';
import { UnfinishedItem } from './UnfinishedItem';

export function EmptyHome({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useNavigator();
  return (
    <Screen title={title}>
      <Tag>
        <Text kind="answer" colour={colours.onTag} style={clearOfHole}>
          {t('home.empty')}
        </Text>
      </Tag>
      <Button
        kind="filled"
        large
        icon={Plus}
        label={t('home.addItem')}
        onPress={() => navigation.navigate('ItemEditor')}
      />
      <UnfinishedItem />
      <Text tone="inkSoft">{t('home.promise')}</Text>
      <Section>
        <Button
          kind="quiet"
          label={t('home.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
        <Button
          kind="quiet"
          label={t('home.addMany')}
          onPress={() => navigation.navigate('AddMany')}
        />
        <Button
          kind="quiet"
          label={t('home.addRoom')}
          onPress={() => navigation.navigate('AddRoom')}
        />
      </Section>
    </Screen>
  );
}
