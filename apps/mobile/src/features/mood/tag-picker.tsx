import { findTagByName } from '@all-one/domain/mood';
import { useState, type ReactNode } from 'react';
import { Button, Chip, FieldFrame, Row } from '../../ui';
import { TagSheet } from './tag-sheet';
import { useMoodActions, useMoodTags } from './use-mood';

interface TagPickerProps {
  selectedIds: readonly string[];
  onChange: (tagIds: string[]) => void;
}

export function TagPicker({ selectedIds, onChange }: TagPickerProps): ReactNode {
  const tags = useMoodTags();
  const { createTag } = useMoodActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function toggleTag(tagId: string): void {
    onChange(
      selectedIds.includes(tagId)
        ? selectedIds.filter((id) => id !== tagId)
        : [...selectedIds, tagId],
    );
  }

  async function addTag(name: string): Promise<boolean> {
    const tagId = findTagByName(tags, name)?.id ?? (await createTag(name));
    if (tagId && !selectedIds.includes(tagId)) toggleTag(tagId);
    return tagId !== null;
  }

  return (
    <FieldFrame label="What have you been up to?">
      <Row wraps gap="sm">
        {tags.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleTag(id)}
          />
        ))}
        <Button icon="plus" label="New activity" onPress={() => setIsSheetOpen(true)} />
      </Row>
      {isSheetOpen && (
        <TagSheet title="New activity" onSave={addTag} onClose={() => setIsSheetOpen(false)} />
      )}
    </FieldFrame>
  );
}
