import { findTagByName, moodTagSchema, type MoodTag } from '@all-one/domain/mood';
import type { PropsWithChildren, ReactNode } from 'react';
import { FormSheet, TextField, useValidatedForm } from '../../ui';

interface TagSheetProps {
  title: string;
  initialName?: string;
  /** The name must differ from theirs. */
  otherTags?: readonly MoodTag[];
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
}

export function TagSheet({
  title,
  initialName = '',
  otherTags = [],
  onSave,
  onClose,
  children,
}: PropsWithChildren<TagSheetProps>): ReactNode {
  const schema = moodTagSchema.test(
    ({ name }, context) =>
      !findTagByName(otherTags, name) ||
      context.createError({ path: 'name', message: 'You already have an activity with this name' }),
  );
  const form = useValidatedForm(schema, { name: initialName });
  return (
    <FormSheet title={title} form={form} onSave={({ name }) => onSave(name)} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Friends, work, good sleep…"
        autoFocus
      />
      {children}
    </FormSheet>
  );
}
