import {createContext, useCallback, type ReactNode, type Ref} from 'react';
import {StyleSheet, type FlatListProps} from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type {FlatList} from 'react-native-gesture-handler';
import {useServices} from '../../services/useServices';
import {SCREEN_MARGIN} from '../../theme/theme';

/** Beyond the scroll and swipe thresholds, so that those gestures are recognised first. */
const DRAG_ACTIVATION_DISTANCE = 14;

interface RowControls {
  index: number;
  rowCount: number;
  isDragging: boolean;
  startDrag: () => void;
  moveTo: (toIndex: number) => void;
}

export const RowControlsContext = createContext<RowControls | null>(null);

interface Props<Item> extends Pick<
  FlatListProps<Item>,
  'onContentSizeChange' | 'refreshControl'
> {
  data: Item[];
  keyExtractor: (item: Item) => string;
  /** Returns an element that renders a `SortableRow`. */
  renderItem: (item: Item) => ReactNode;
  onMove: (item: Item, toIndex: number) => void;
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised card whose rows are reordered by dragging and removed by swiping. */
export const SortableList = <Item,>({
  data,
  renderItem,
  onMove,
  header,
  footer,
  ...listProps
}: Props<Item>) => {
  const {haptics} = useServices();

  const renderRow = useCallback(
    ({item, drag, isActive}: RenderItemParams<Item>) => (
      <RowControlsContext
        value={{
          index: data.indexOf(item),
          rowCount: data.length,
          isDragging: isActive,
          startDrag: drag,
          moveTo: toIndex => onMove(item, toIndex),
        }}>
        {renderItem(item)}
      </RowControlsContext>
    ),
    [data, onMove, renderItem],
  );

  const dropRow = ({from, to}: {from: number; to: number}) => {
    const item = data[from];
    if (item !== undefined && from !== to) {
      haptics.playImpact();
      onMove(item, to);
    }
  };

  return (
    <DraggableFlatList
      data={data}
      renderItem={renderRow}
      onDragEnd={dropRow}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header ? <>{header}</> : null}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer ? <>{footer}</> : null}
      ListFooterComponentStyle={styles.footer}
      containerStyle={styles.container}
      style={styles.container}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {padding: SCREEN_MARGIN, paddingTop: 4},
  header: {marginBottom: 12, gap: 12},
  footer: {marginTop: 12, gap: 12},
});
