import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item } from '../../core/home/types';
import { refuse, type Outcome } from '../../core/outcome';
import { isLongerThan } from '../../core/text';
import { noonOf, typedDay, type Day, type TypedDay } from '../../core/upkeep/days';
import { hideCodesInEarlierPlaces } from '../../core/upkeep/earlierPlaces';
import {
  isValidRepeat,
  longestTask,
  removeReminder,
  saveReminder,
} from '../../core/upkeep/reminders';
import { dayOfRepeat } from '../../core/upkeep/schedule';
import { useItem, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAsk } from '../../ui/sheets';
import { useToast } from '../../ui/toasts';
import { GoneScreen } from '../app/GoneScreen';
import { useLeaveQuestion } from '../app/useLeaveQuestion';
import { useCodesInText } from '../item/useCodesInText';
import { useNavigator, type PropsOf } from '../routes';
import { DayFields, partsOf } from './DayFields';
import { RepeatFields, type TypedRepeat } from './RepeatFields';
import { useFormProblem, type FormProblem } from './useFormProblem';
import { useToday } from './useToday';

type When = 'unchanged' | 'afterInterval' | 'today' | 'typed';

type Form = { task: string; repeat: TypedRepeat; when: When; day: TypedDay };

export function ReminderScreen({ route }: PropsOf<'EditReminder'>): ReactNode {
  const item = useItem(route.params.itemId);
  return item ? <ReminderForm key={item.id} item={item} /> : <GoneScreen />;
}

function ReminderForm({ item }: { item: Item }): ReactNode {
  const { reminder } = item;
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const ask = useAsk();
  const toast = useToast();
  const settleCodes = useCodesInText();
  const today = useToday();
  const [problem, succeeded] = useFormProblem();

  const [start] = useState<Form>({
    task: reminder?.task ?? '',
    repeat: { every: String(reminder?.every ?? 3), unit: reminder?.unit ?? 'month' },
    when: reminder ? 'unchanged' : 'afterInterval',
    day: partsOf(reminder?.dueDay ?? today),
  });
  const [form, setForm] = useState(start);
  const [hasTried, setTried] = useState(false);
  const allowLeaving = useLeaveQuestion(form !== start);
  const change = (changed: Partial<Form>): void => setForm((now) => ({ ...now, ...changed }));

  const repeat = { every: Number(form.repeat.every), unit: form.repeat.unit };
  const chosenDay = form.when === 'typed' ? typedDay(form.day) : today;
  const inWords = (day: Day): string => t('upkeep.reminder.date', { when: noonOf(day) });

  async function trySaving(): Promise<Outcome<void, FormProblem>> {
    setTried(true);
    if (isLongerThan(form.task.trim(), longestTask)) return refuse('textTooLong');
    if (!isValidRepeat(repeat) || !chosenDay) return refuse('reminderInvalid');
    const settled = await settleCodes(item.id, form.task === start.task ? {} : { task: form.task });
    if (!settled.ok) return settled;

    const { texts, code, newCodes } = settled.value;
    const firstDue = form.when === 'today' || form.when === 'typed' ? { on: chosenDay } : form.when;
    const input = { ...repeat, task: texts.task ?? form.task, firstDue };
    return store.change((edit) => {
      hideCodesInEarlierPlaces(edit, item.id, newCodes);
      return saveReminder(edit, item.id, input, code);
    });
  }

  function leaveAfter(outcome: Outcome<void, FormProblem>, message: string): void {
    if (!succeeded(outcome)) return;
    allowLeaving();
    navigation.goBack();
    toast(message);
  }

  async function remove(): Promise<void> {
    const sure = await ask({
      title: t('upkeep.reminder.removeQuestion'),
      message: t('upkeep.reminder.removeDetail'),
      answers: [{ value: true, label: t('upkeep.reminder.remove'), kind: 'danger' }],
    });
    if (!sure) return;
    const removed = await store.change((edit) => removeReminder(edit, item.id));
    leaveAfter(removed, t('upkeep.reminder.removed'));
  }

  return (
    <Screen
      title={t('upkeep.reminder.editorTitle', { name: item.name })}
      footer={
        <>
          <Notice message={problem} />
          <Button
            kind="filled"
            label={t('common.save')}
            onPress={async () => leaveAfter(await trySaving(), t('upkeep.reminder.saved'))}
          />
        </>
      }
    >
      <Field
        label={t('upkeep.reminder.task')}
        hint={t('upkeep.reminder.taskHint')}
        value={form.task}
        limit={longestTask}
        onChangeText={(task) => change({ task })}
      />
      <RepeatFields
        repeat={form.repeat}
        isWrong={hasTried && !isValidRepeat(repeat)}
        onChange={(typed) => change({ repeat: typed })}
      />
      <Choice<When>
        label={t('upkeep.reminder.firstDue')}
        options={[
          ...(reminder
            ? [
                {
                  value: 'unchanged' as const,
                  label: t('upkeep.reminder.unchanged'),
                  detail: inWords(reminder.dueDay),
                },
              ]
            : []),
          {
            value: 'afterInterval',
            label: t('upkeep.reminder.fromToday'),
            detail: isValidRepeat(repeat)
              ? inWords(dayOfRepeat({ ...repeat, startDay: today }, 1))
              : undefined,
          },
          { value: 'today', label: t('upkeep.reminder.today') },
          { value: 'typed', label: t('upkeep.reminder.otherDay') },
        ]}
        value={form.when}
        onChange={(when) => change({ when })}
      />
      {form.when === 'typed' ? (
        <DayFields
          typed={form.day}
          isWrong={hasTried && !chosenDay}
          onChange={(day) => change({ day })}
        />
      ) : null}
      {reminder ? (
        <Button kind="danger" label={t('upkeep.reminder.remove')} onPress={remove} />
      ) : null}
    </Screen>
  );
}
