import { groupBy } from '@all-one/domain/arrays';
import type { SkippedRow } from '@all-one/importers/import';
import { useMemo, type ReactNode } from 'react';
import { EmptyState, ListRow, SectionedList, useFormatter } from '../../ui';

export function SkippedRowsTab({ skippedRows }: { skippedRows: readonly SkippedRow[] }): ReactNode {
  const { formatCount } = useFormatter();
  const sections = useMemo(
    () =>
      [...groupBy(skippedRows, (row) => row.reason)]
        // The rare reasons come first, so that thousands of rest timers do not hide one bad date.
        .sort(([, a], [, b]) => a.length - b.length)
        .map(([reason, rows]) => ({
          key: reason,
          title: reason,
          trailingText: formatCount(rows.length, 'row'),
          items: rows.map((row, index) => ({ ...row, id: String(index) })),
        })),
    [skippedRows, formatCount],
  );

  return (
    <SectionedList
      sections={sections}
      renderItem={({ location, text }) => <ListRow title={location} subtitle={text} />}
      emptyState={
        <EmptyState
          icon="check"
          title="Nothing skipped"
          message="Every row of the file could be read."
        />
      }
    />
  );
}
