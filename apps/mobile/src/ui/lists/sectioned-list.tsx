import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, SectionHeader } from '../display';
import { radius, spacing, usePalette } from '../theme';
import { RowDivider } from './list-row';
import { KeyboardScrollView, useContentPadding } from './scroll-content';

export interface ListSection<Item> {
  key: string;
  title?: string;
  trailingText?: string;
  items: readonly Item[];
}

type Cell<Item> =
  | { type: 'header'; key: string; title: string; trailingText?: string }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface SectionedListProps<Item> {
  /** Undefined while the records load, which keeps `emptyState` from flashing. */
  sections: readonly ListSection<Item>[] | undefined;
  /** Views are recycled, so an item must keep no state of its own. */
  renderItem: (item: Item) => ReactNode;
  /** `rows` joins each section's items in one card. With `cards`, each item draws its own. */
  layout?: 'rows' | 'cards';
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

function buildCells<Item extends { id: string }>({
  key,
  title,
  trailingText,
  items,
}: ListSection<Item>): Cell<Item>[] {
  const itemCells = items.map((item, index): Cell<Item> => ({
    type: 'item',
    key: `${key}/${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title === undefined || items.length === 0
    ? itemCells
    : [{ type: 'header', key, title, trailingText }, ...itemCells];
}

/** The virtualized, scrolling body of a screen. */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderItem,
  layout = 'rows',
  header,
  footer,
  emptyState,
  onEndReached,
}: SectionedListProps<Item>): ReactNode {
  const palette = usePalette();
  const contentPadding = useContentPadding();
  const cells = useMemo(() => sections?.flatMap(buildCells) ?? [], [sections]);

  const renderCell = useCallback(
    ({ item: cell }: { item: Cell<Item> }): ReactElement => {
      if (cell.type === 'header') {
        return (
          <View style={styles.block}>
            <SectionHeader title={cell.title} trailingText={cell.trailingText} />
          </View>
        );
      }
      if (layout === 'cards') return <View style={styles.block}>{renderItem(cell.item)}</View>;
      return (
        <View
          style={[
            styles.row,
            { backgroundColor: palette.surface },
            cell.isFirst && styles.firstRow,
            cell.isLast && styles.lastRow,
          ]}
        >
          {!cell.isFirst && <RowDivider />}
          {renderItem(cell.item)}
        </View>
      );
    },
    [layout, palette, renderItem],
  );

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderScrollComponent={KeyboardScrollView}
      contentContainerStyle={contentPadding}
      // Otherwise a new first row scrolls the header's buttons away from under the finger.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        header ? (
          <Column gap="sm" style={styles.block}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={footer ? <Column gap="sm">{footer}</Column> : null}
      ListEmptyComponent={sections && <View style={styles.block}>{emptyState}</View>}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: spacing.sm },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  lastRow: {
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
    marginBottom: spacing.sm,
  },
});
