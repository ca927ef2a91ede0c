import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {observer} from 'mobx-react-lite';
import {Platform, Pressable, View} from 'react-native';
import {
  createStyles,
  GUTTER,
  minimumTouchTarget,
  radius,
  touchTarget,
} from '../../theme';
import Checkmark from '../checkmark';
import {useServices} from '../hooks/use_store';
import Icon from '../icon';
import SwipeActions from './swipe_actions';

// Shorter than the system's long press, so that lifting the finger from an
// opened menu is not also a tap.
const LONG_PRESS_DELAY_MS = 350;

// On Android a scroll that starts before the drag renders cancels it midway.
function getHandleProps(onDrag) {
  return Platform.OS === 'android'
    ? {onLongPress: onDrag, delayLongPress: 120}
    : {onPressIn: onDrag};
}

function getMoveActions(list, row) {
  const moveByOffset = offset => {
    const index = list.rows.findIndex(({id}) => id === row.id);
    list.reorderRow(index, index + offset);
  };
  return [
    {title: 'Move up', onPress: () => moveByOffset(-1)},
    {title: 'Move down', onPress: () => moveByOffset(1)},
  ];
}

/**
 * A card in a `RowListView`, with its tap, selection, menu, swipe and drag.
 * Each of `actions` is a menu item; those with an `icon` are swipe actions too.
 */
function ListRow({
  list,
  row,
  openRowRef,
  onDrag,
  isDragging,
  label,
  actions,
  onOpen,
  style,
  children,
}) {
  const styles = useStyles();
  const {Menu} = useServices();
  const {selection} = list;
  const isSelected = selection.ids.has(row.id);
  const isDraggable = Boolean(onDrag) && !selection.isActive;
  const accessibleActions = isDraggable
    ? [...actions, ...getMoveActions(list, row)]
    : actions;

  const closeOpenRow = () => openRowRef.current?.close();

  function handlePress() {
    // The release of a swipe is not a tap.
    if (openRowRef.current?.rowId !== row.id) {
      closeOpenRow();
      onOpen();
    }
  }

  const pressableProps = selection.isActive
    ? {
        role: 'checkbox',
        'aria-checked': isSelected,
        onPress: () => selection.toggleId(row.id),
      }
    : {
        role: 'button',
        onPress: handlePress,
        onLongPress: closeOpenRow,
        delayLongPress: LONG_PRESS_DELAY_MS,
        accessibilityActions: accessibleActions.map(({title}) => ({
          name: title,
          label: title,
        })),
        onAccessibilityAction: ({nativeEvent}) =>
          accessibleActions
            .find(({title}) => title === nativeEvent.actionName)
            ?.onPress(),
      };

  const card = (
    <Pressable
      aria-label={label}
      testID="row"
      {...pressableProps}
      style={[styles.card, isDraggable && styles.draggableCard, style]}>
      {({pressed}) => (
        <>
          {selection.isActive && (
            <Checkmark isChecked={isSelected} style={styles.checkmark} />
          )}
          {children}
          {pressed && <View style={styles.pressedOverlay} />}
        </>
      )}
    </Pressable>
  );

  return (
    <View style={[styles.row, isDragging && styles.draggedRow]}>
      <SwipeActions
        rowId={row.id}
        actions={actions.filter(action => action.icon)}
        isEnabled={!selection.isActive && !isDragging}
        openRowRef={openRowRef}>
        {selection.isActive ? (
          card
        ) : (
          <Menu opensOnLongPress sections={[actions]} onOpen={closeOpenRow}>
            {card}
          </Menu>
        )}
        {isDraggable && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="drag-handle"
            {...getHandleProps(onDrag)}
            style={styles.handle}>
            <Icon icon={GripVertical} color="secondaryText" size={20} />
          </Pressable>
        )}
      </SwipeActions>
    </View>
  );
}

export default observer(ListRow);

const useStyles = createStyles(({colors}) => ({
  row: {marginHorizontal: GUTTER, marginBottom: 8, borderRadius: radius.card},
  draggedRow: {boxShadow: `0 6px 20px ${colors.shadow}`},
  card: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  draggableCard: {paddingRight: minimumTouchTarget},
  pressedOverlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.translucentFill,
    pointerEvents: 'none',
  },
  checkmark: {alignSelf: 'center'},
  handle: {...touchTarget, position: 'absolute', top: 0, right: 0, bottom: 0},
}));
