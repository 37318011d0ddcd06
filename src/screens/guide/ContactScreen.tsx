import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  aboutHomeSetting,
  aboutLimits,
  missingFrom,
  removeContact,
  saveContact,
  type Contact,
} from '../../core/guide/aboutHome';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAsk } from '../../ui/sheets';
import { useLeaveQuestion } from '../app/useLeaveQuestion';
import { useProblem } from '../app/useProblem';
import { useNavigator, type PropsOf } from '../routes';

export function ContactScreen({ route }: PropsOf<'Contact'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const store = useStore();
  const ask = useAsk();
  const id = route.params.contactId;
  const [stored] = useState(() =>
    store.setting(aboutHomeSetting).contacts.find((contact) => contact.id === id),
  );
  const start: Contact = stored ?? { id, name: '', role: '', phone: '' };
  const [contact, setContact] = useState(start);
  const [refusal, setRefusal] = useState<'incomplete' | 'tooManyContacts' | null>(null);
  const [problem, succeeded] = useProblem();
  const allowLeaving = useLeaveQuestion(JSON.stringify(contact) !== JSON.stringify(start));
  const missing = refusal === 'incomplete' ? missingFrom(contact) : [];

  function leave(): void {
    allowLeaving();
    navigation.popTo('AboutHome');
  }

  async function save(): Promise<void> {
    const saved = await store.change((edit) => saveContact(edit, contact));
    if (saved.ok) leave();
    else if (saved.reason === 'incomplete' || saved.reason === 'tooManyContacts')
      setRefusal(saved.reason);
    else succeeded({ ok: false, reason: saved.reason });
  }

  async function remove(): Promise<void> {
    const isSure = await ask({
      title: t('guide.about.contact.removeQuestion', { name: start.name || start.role }),
      answers: [{ value: true, label: t('guide.about.contact.remove'), kind: 'danger' }],
    });
    if (isSure && succeeded(await store.change((edit) => removeContact(edit, id)))) leave();
  }

  return (
    <Screen
      title={t('guide.about.contact.title')}
      footer={
        <>
          <Notice
            message={refusal === 'tooManyContacts' ? t('guide.about.tooManyContacts') : problem}
          />
          <Button kind="filled" label={t('common.save')} onPress={save} />
        </>
      }
    >
      <Field
        label={t('guide.about.contact.name')}
        value={contact.name}
        limit={aboutLimits.name}
        error={missing.includes('name') ? t('guide.about.contact.nameMissing') : null}
        autoCapitalize="words"
        onChangeText={(name) => setContact({ ...contact, name })}
      />
      <Field
        label={t('guide.about.contact.role')}
        hint={t('guide.about.contact.roleHint')}
        value={contact.role}
        limit={aboutLimits.role}
        onChangeText={(role) => setContact({ ...contact, role })}
      />
      <Field
        label={t('guide.about.contact.phone')}
        value={contact.phone}
        limit={aboutLimits.phone}
        error={missing.includes('phone') ? t('guide.about.contact.phoneMissing') : null}
        inputMode="tel"
        onChangeText={(phone) => setContact({ ...contact, phone })}
      />
      {stored ? (
        <Button kind="danger" label={t('guide.about.contact.remove')} onPress={remove} />
      ) : null}
    </Screen>
  );
}
