import {reaction} from 'mobx';
import {useEffect} from 'react';
import {LayoutAnimation} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

const ROW_ANIMATION = LayoutAnimation.create(220, 'easeInEaseOut', 'opacity');

/** Animates the insertion and removal of `list.rows`. Appended pages do not animate. */
export function useRowAnimation(list, flashListRef) {
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    return reaction(
      () => list.rows,
      (rows, previousRows) => {
        const hasMovedRows = previousRows.some(
          (row, index) => row.id !== rows[index]?.id,
        );
        if (hasMovedRows && !list.isReordering) {
          flashListRef?.current?.prepareForLayoutAnimationRender();
          LayoutAnimation.configureNext(ROW_ANIMATION);
        }
      },
    );
  }, [list, flashListRef, isMotionReduced]);
}
