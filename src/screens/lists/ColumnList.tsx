import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { masked } from '../../core/lists/codesInRows';
import { withRole, type Column, type ColumnChoices } from '../../core/lists/columns';
import type { Role } from '../../core/lists/headings';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { useSheet } from '../../ui/sheets';
import { Text } from '../../ui/Text';

type Props = {
  columns: readonly Column[];
  onChange(changed: ColumnChoices): void;
  children?: ReactNode;
};

const mainRoles: readonly Role[] = ['name', 'room', 'where', 'code', 'note', 'skip'];
const columnsAtFirst = 5;

/** Each column and where it goes, the ones that matter most first. */
export function ColumnList({ columns, onChange, children }: Props): ReactNode {
  const { t } = useTranslation();
  const show = useSheet();
  const [showsAll, setShowsAll] = useState(false);
  // The order is fixed at first sight, so that a changed column stays under the finger.
  const [firstRoles] = useState(() => new Map(columns.map(({ key, role }) => [key, role])));
  const rank = ({ key, role }: Column): number => {
    const index = mainRoles.indexOf(firstRoles.get(key) ?? role);
    return index < 0 ? mainRoles.length : index;
  };
  const ordered = [...columns].sort((a, b) => rank(a) - rank(b));
  const shown =
    showsAll || columns.length <= columnsAtFirst + 1 ? ordered : ordered.slice(0, columnsAtFirst);
  const nameOf = ({ label, index }: Column): string =>
    label || t('lists.preview.unnamedColumn', { number: index + 1 });

  async function choose(column: Column): Promise<void> {
    const title = t('lists.preview.columnQuestion', { column: nameOf(column) });
    const roles = new Set([...mainRoles, firstRoles.get(column.key) ?? column.role]);
    const options = [...roles].map((value) => ({ value, label: t(`lists.roles.${value}`) }));
    const role = await show<Role>({
      title,
      content: (close) => (
        <>
          <Notice
            kind="info"
            message={column.sample === null ? t('lists.preview.secretWarning') : null}
          />
          <Choice
            label={title}
            labelHidden
            options={options}
            value={column.role}
            onChange={close}
          />
        </>
      ),
    });
    if (role) onChange(withRole(columns, column, role));
  }

  return (
    <Section title={t('lists.preview.columns')}>
      {children}
      {shown.map((column) => {
        const mask = t('lists.preview.mask');
        const goes = t('lists.preview.columnGoes', { role: t(`lists.roles.${column.role}`) });
        const sample = column.sample === null ? mask : masked(column.sample, mask);
        return (
          <Row
            key={column.key}
            title={nameOf(column)}
            detail={[sample, goes].filter(Boolean).join(', ')}
            onPress={() => choose(column)}
          >
            <Text face="bold">{nameOf(column)}</Text>
            {sample ? (
              <Text kind="small" tone="inkSoft">
                {sample}
              </Text>
            ) : null}
            <Text tone="primary">{goes}</Text>
          </Row>
        );
      })}
      {shown.length < columns.length ? (
        <Button
          kind="quiet"
          label={t('lists.preview.moreColumns', { count: columns.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      ) : null}
    </Section>
  );
}
