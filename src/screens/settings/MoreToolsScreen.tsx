import Box from 'lucide-react-native/icons/box';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import QrCode from 'lucide-react-native/icons/qr-code';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useNavigator } from '../routes';

const tools = [
  { route: 'WalkThrough', name: 'walkThrough', icon: ListChecks },
  { route: 'Reminders', name: 'reminders', icon: CalendarClock },
  { route: 'Labels', name: 'labels', icon: QrCode },
  { route: 'ExportList', name: 'exportList', icon: Sheet },
  { route: 'OpenScan', name: 'openScan', icon: Box },
] as const;

export function MoreToolsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  return (
    <Screen title={t('settings.more')}>
      <Section>
        {tools.map(({ route, name, icon }) => (
          <Row
            key={route}
            icon={icon}
            title={t(`settings.tools.${name}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Section>
    </Screen>
  );
}
