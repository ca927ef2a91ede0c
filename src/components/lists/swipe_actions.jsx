import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {createStyles} from '../../theme';
import IconButton from '../icon_button';

// Leaves rightward swipes to the system's back gesture.
const UNREACHABLE_DRAG_OFFSET = 10000;

/**
 * Reveals round buttons for `actions` when `children` is swiped left.
 * `openRowRef` holds the list's one open row, as `{rowId, close, reset}`.
 */
export default function SwipeActions({
  rowId,
  actions,
  isEnabled,
  openRowRef,
  children,
}) {
  const styles = useStyles();
  const swipeable = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  // The list recycles this component for other rows.
  useEffect(
    () => () => {
      if (openRowRef.current?.rowId === rowId) {
        openRowRef.current.reset();
        openRowRef.current = null;
        setIsOpen(false);
      }
    },
    [rowId, isEnabled, openRowRef],
  );

  function handleDragStart() {
    if (openRowRef.current?.rowId !== rowId) {
      openRowRef.current?.close();
    }
    openRowRef.current = {...swipeable.current, rowId};
    setIsOpen(true);
  }

  function handleClose() {
    if (openRowRef.current?.rowId === rowId) {
      openRowRef.current = null;
    }
    setIsOpen(false);
  }

  function renderActions() {
    return (
      <View style={[styles.actions, {width: actions.length * 60 + 4}]}>
        {isOpen &&
          actions.map(({title, icon, isDestructive, onPress}) => (
            <IconButton
              key={title}
              icon={icon}
              label={title}
              color={isDestructive ? 'onDanger' : 'onAccent'}
              onPress={() => {
                swipeable.current.close();
                onPress();
              }}
              style={[styles.action, isDestructive && styles.destructiveAction]}
            />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      overshootFriction={8}
      dragOffsetFromLeftEdge={isOpen ? undefined : UNREACHABLE_DRAG_OFFSET}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={handleClose}
      containerStyle={styles.container}>
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {overflow: 'visible'},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  action: {
    width: 52,
    height: 52,
    borderRadius: 26,
    backgroundColor: colors.accent,
  },
  destructiveAction: {backgroundColor: colors.danger},
}));
