import { useRef, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '../controls';
import { Column, Icon } from '../display';
import { usePalette } from '../theme';
import { ListRow, type ListRowProps } from './list-row';

const ACTION_WIDTH = 160;

interface DeletableRowProps extends Omit<ListRowProps, 'control'> {
  deleteLabel: string;
  onDelete: () => void;
}

/** A row that is deleted by a swipe to the left or by its button. */
export function DeletableRow({
  deleteLabel,
  onDelete,
  onPress,
  ...rowProps
}: DeletableRowProps): ReactNode {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);

  // The row moves with the pointer, so the end of a swipe can also register as a press.
  function handlePress(): void {
    if (!isSwipingRef.current) onPress?.();
  }

  function handleSwipe(): void {
    // The list recycles this view for another record, so it must not stay open.
    swipeableRef.current?.reset();
    isSwipingRef.current = false;
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={handleSwipe}
      renderRightActions={() => (
        <Column
          aria-hidden
          align="center"
          justify="center"
          style={{ width: ACTION_WIDTH, backgroundColor: palette.error }}
        >
          <Icon name="trash-can-outline" color="onAccent" />
        </Column>
      )}
    >
      <ListRow
        control={
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            accessibilityLabel={deleteLabel}
            onPress={onDelete}
          />
        }
        onPress={onPress && handlePress}
        {...rowProps}
      />
    </Swipeable>
  );
}
