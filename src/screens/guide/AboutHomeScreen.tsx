import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { aboutHomeSetting, aboutLimits, saveNameAndAddress } from '../../core/guide/aboutHome';
import { useSetting, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { useLeaveQuestion } from '../app/useLeaveQuestion';
import { useProblem } from '../app/useProblem';
import { useNavigator } from '../routes';
import { ContactCard } from './ContactCard';

export function AboutHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const store = useStore();
  const toast = useToast();
  const about = useSetting(aboutHomeSetting);
  const [name, setName] = useState(about.name);
  const [address, setAddress] = useState(about.address);
  const [problem, succeeded] = useProblem();
  const allowLeaving = useLeaveQuestion(name !== about.name || address !== about.address);

  async function save(): Promise<void> {
    if (!succeeded(await store.change((edit) => saveNameAndAddress(edit, { name, address }))))
      return;
    allowLeaving();
    toast(t('guide.about.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('guide.about.title')}
      footer={
        <>
          <Notice message={problem} />
          <Button kind="filled" label={t('common.save')} onPress={save} />
        </>
      }
    >
      <Text>{t('guide.about.introduction')}</Text>
      <Field
        label={t('guide.about.name')}
        hint={t('guide.about.nameHint')}
        value={name}
        limit={aboutLimits.name}
        autoCapitalize="words"
        onChangeText={setName}
      />
      <Field
        label={t('guide.about.address')}
        hint={t('guide.about.addressHint')}
        value={address}
        limit={aboutLimits.address}
        lines={2}
        autoComplete="street-address"
        onChangeText={setAddress}
      />
      <Section title={t('guide.about.contacts')}>
        {about.contacts.map((contact) => (
          <ContactCard key={contact.id} contact={contact}>
            <Button
              kind="quiet"
              label={t('guide.about.change')}
              spoken={t('guide.about.changeNamed', { name: contact.name || contact.role })}
              onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
            />
          </ContactCard>
        ))}
        {about.contacts.length < aboutLimits.contacts ? (
          <Button
            icon={Plus}
            label={t('guide.about.addContact')}
            onPress={() => navigation.navigate('Contact', { contactId: crypto.randomUUID() })}
          />
        ) : (
          <Notice kind="info" message={t('guide.about.tooManyContacts')} />
        )}
      </Section>
    </Screen>
  );
}
