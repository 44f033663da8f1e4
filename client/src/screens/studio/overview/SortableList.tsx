import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Icon } from '../../../components/icons/Icon';
import { findDropIndex, getRowShift, type RowDrag } from './rowDrag';

const LIFTED_STYLE = { zIndex: 1, borderRadius: 12, boxShadow: '0 4px 16px rgba(23, 23, 23, 0.3)' };

interface SortableRowProps {
  /** How far the row has moved aside for the dragged one. */
  shift: number;
  isDragged: boolean;
  onHeightChange: (height: number) => void;
  onDrag: (translationY: number) => void;
  /** `translationY` is 0 when the gesture was cancelled. */
  onDrop: (translationY: number) => void;
  children: (dragHandle: ReactNode) => ReactNode;
}

function SortableRow({ shift, isDragged, onHeightChange, onDrag, onDrop, children }: SortableRowProps) {
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .activeCursor('grabbing')
    .onUpdate(({ translationY }) => {
      dragOffset.set(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, isCompleted) => {
      dragOffset.set(0);
      onDrop(isCompleted ? translationY : 0);
    });

  return (
    <Animated.View style={[dragStyle, { top: shift }, isDragged && LIFTED_STYLE]}>
      <View
        className={`rounded-xl ${isDragged ? 'bg-line' : 'bg-card'}`}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      >
        {children(
          <GestureDetector gesture={gesture}>
            <View
              testID="drag-handle"
              collapsable={false}
              aria-hidden
              className="w-12 items-center justify-center self-stretch web:cursor-grab"
            >
              <Icon name="drag-handle" color="quiet" />
            </View>
          </GestureDetector>,
        )}
      </View>
    </Animated.View>
  );
}

interface SortableListProps<Item> {
  items: Item[];
  renderItem: (item: Item, index: number, dragHandle: ReactNode) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Rows of any height, each of which can be dragged by its handle. */
export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
}: SortableListProps<Item>) {
  const [heightById, setHeightById] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<RowDrag | null>(null);
  const rowHeights = items.map(({ id }) => heightById[id] ?? 0);

  return items.map((item, index) => (
    <SortableRow
      key={item.id}
      shift={drag ? getRowShift(rowHeights, drag, index) : 0}
      isDragged={drag?.fromIndex === index}
      onHeightChange={(height) => setHeightById((heights) => ({ ...heights, [item.id]: height }))}
      onDrag={(translationY) => {
        const toIndex = findDropIndex(rowHeights, index, translationY);
        setDrag((current) => (current?.toIndex === toIndex ? current : { fromIndex: index, toIndex }));
      }}
      onDrop={(translationY) => {
        setDrag(null);
        onMove(index, findDropIndex(rowHeights, index, translationY));
      }}
    >
      {(dragHandle) => renderItem(item, index, dragHandle)}
    </SortableRow>
  ));
}
