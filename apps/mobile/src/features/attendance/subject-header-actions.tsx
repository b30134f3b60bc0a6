import type { StoredRecord } from '@all-one/domain/collections';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { ActionSheet, IconButton, type SheetAction } from '../../ui';
import { useSubjectActions } from './use-subject-actions';

export function SubjectHeaderActions({
  subject,
}: {
  subject: StoredRecord<'subjects'>;
}): ReactNode {
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { archiveSubject, restoreSubject, deleteSubject } = useSubjectActions(subject);

  async function deleteAndGoBack(): Promise<void> {
    if (await deleteSubject()) navigation.goBack();
  }

  const menuActions: SheetAction[] = [
    subject.archivedDate
      ? { label: 'Restore subject', icon: 'archive-arrow-up-outline', onPress: restoreSubject }
      : { label: 'Archive subject', icon: 'archive-outline', onPress: archiveSubject },
    {
      label: 'Delete subject',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: deleteAndGoBack,
    },
  ];

  return (
    <>
      <IconButton
        icon="pencil-outline"
        accessibilityLabel="Edit subject"
        onPress={() => navigation.navigate('SubjectForm', { subject })}
      />
      <IconButton
        icon="dots-vertical"
        accessibilityLabel="More actions"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={subject.name}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
