import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dialable, type Contact } from '../../core/guide/aboutHome';
import { useDevice } from '../../state/home';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

type Props = { contact: Contact; children?: ReactNode };

/** A person, and the button that calls them. */
export function ContactCard({ contact: { name, role, phone }, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const [cannotCall, setCannotCall] = useState(false);
  const who = name || role;
  const label = t('guide.about.call', { phone });
  return (
    <Card>
      <Text face="bold">{name && role ? t('guide.paper.contact', { name, role }) : who}</Text>
      <Button
        icon={Phone}
        label={label}
        spoken={`${label}, ${who}`}
        onPress={async () =>
          setCannotCall(!dialable(phone) || !(await links.call(dialable(phone))))
        }
      />
      <Notice message={cannotCall ? t('guide.about.cannotCall', { phone }) : null} />
      {children}
    </Card>
  );
}
