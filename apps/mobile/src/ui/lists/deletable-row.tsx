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
export function DeletableRow({ deleteLabel, onDelete, ...rowProps }: DeletableRowProps): ReactNode {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    // The list recycles this view for another record, so it must not stay open.
    swipeableRef.current?.reset();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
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
        {...rowProps}
      />
    </Swipeable>
  );
}
