import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { categories, type Category } from '../../core/home/types';
import { Choice } from '../../ui/Choice';
import { Row } from '../../ui/Row';
import { useSheet } from '../../ui/sheets';
import { categoryLook } from './categoryLook';

export async function categoryFor(name: string): Promise<Category> {
  if (!name.trim()) return 'other';
  return (await import('../../core/search/meaning')).guessCategory(name);
}

type Props = {
  /** Until there is one, a guess from the name is shown. */
  chosen: Category | undefined;
  name: string;
  onChange(category: Category): void;
};

export function CategoryPicker({ chosen, name, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const show = useSheet();
  const [guess, setGuess] = useState<Category>('other');
  useEffect(() => {
    if (!chosen) void categoryFor(name).then(setGuess);
  }, [chosen, name]);
  const category = chosen ?? guess;

  async function choose(): Promise<void> {
    const answer = await show<Category>({
      title: t('item.editor.category'),
      content: (close) => (
        <Choice
          label={t('item.editor.category')}
          labelHidden
          options={categories.map((value) => ({ value, label: t(`categories.${value}`) }))}
          value={category}
          onChange={close}
        />
      ),
    });
    if (answer) onChange(answer);
  }

  return (
    <Row
      icon={categoryLook[category].icon}
      title={t('item.editor.category')}
      detail={t(`categories.${category}`)}
      onPress={choose}
    />
  );
}
