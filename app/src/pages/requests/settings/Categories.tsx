import { MAX_CATEGORIES } from '@keyround/core/requests/categories';
import { categoryInput } from '@keyround/core/requests/inputs';
import ArrowUp from 'iconsax-react-nativejs/dist/esm/ArrowUp';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { useState } from 'react';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { RoundButton } from '../../../components/RoundButton';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Well } from '../../../components/Well';
import { confirm } from '../../../feedback/confirm';
import { useTexts } from '../../../i18n/useTexts';
import { useAction, useWrite } from '../../../services/useWrite';
import { useRequestWords } from '../useRequestWords';

const schema = z.object({ name: categoryInput });

function useSaveCategories() {
  const write = useWrite();
  return (names: string[]) => write('setRequestCategories', { names });
}

export function Categories({ names }: { names: string[] }) {
  const t = useTexts('requests');
  const words = useRequestWords();
  const reorder = useAction(useSaveCategories());
  /** Empty for a new one. */
  const [editing, setEditing] = useState<string | null>(null);

  function moveUp(name: string) {
    const others = names.filter((other) => other !== name);
    others.splice(names.indexOf(name) - 1, 0, name);
    reorder.run(others);
  }

  return (
    <Card
      title={t('categories')}
      action={names.length < MAX_CATEGORIES && { label: t('category.add'), onPress: () => setEditing('') }}
    >
      <Text variant="meta">{t('categories.hint')}</Text>
      <Stack gap="tight">
        {names.map(words.category).map(({ value, label, icon }, index) => (
          <Row key={value}>
            <Well icon={icon} size={36} />
            <Text variant="row" fill>
              {label}
            </Text>
            <Row gap="none">
              {index > 0 && (
                <RoundButton
                  icon={ArrowUp}
                  label={t('category.up', { name: label })}
                  variant="bare"
                  onPress={() => moveUp(value)}
                />
              )}
              <RoundButton
                icon={Edit2}
                label={t('category.edit', { name: label })}
                variant="bare"
                onPress={() => setEditing(value)}
              />
            </Row>
          </Row>
        ))}
      </Stack>
      {editing !== null && <CategorySheet names={names} edited={editing} onClose={() => setEditing(null)} />}
    </Card>
  );
}

function CategorySheet({ names, edited, onClose }: { names: string[]; edited: string; onClose: () => void }) {
  const t = useTexts('requests');
  const common = useTexts('common');
  const { label } = useRequestWords().category(edited);
  const save = useSaveCategories();
  const form = useSubmitForm({
    schema,
    defaults: { name: label },
    onSubmit: ({ name }) =>
      save(edited ? names.map((each) => (each === edited ? name : each)) : [...names, name]).then(onClose),
  });
  const remove = useAction(async () => {
    const question = {
      title: t('category.remove', { name: label }),
      message: t('category.kept'),
      confirmLabel: common('remove'),
    };
    if (await confirm({ ...question, destructive: true }))
      await save(names.filter((each) => each !== edited)).then(onClose);
  });
  return (
    <FormSheet
      form={form}
      title={edited ? t('category.edit', { name: label }) : t('category.add')}
      footer={
        edited !== '' &&
        names.length > 1 && (
          <Button
            label={common('remove')}
            variant="quiet"
            color="danger"
            busy={remove.busy}
            onPress={remove.run}
          />
        )
      }
      onClose={onClose}
    >
      <TextField form={form} name="name" label={common('name')} autoFocus />
    </FormSheet>
  );
}
