import {reaction} from 'mobx';
import {useEffect, useState} from 'react';
import {FadeIn, LinearTransition} from 'react-native-reanimated';

const DURATION_MS = 220;

const ROW_ANIMATION = {
  entering: FadeIn.duration(DURATION_MS),
  layout: LinearTransition.duration(DURATION_MS),
};

/**
 * Returns Reanimated's `{entering, layout}` while rows of `list` are inserted,
 * removed or moved, and null otherwise: cells that scrolling mounts or recycles
 * must not animate.
 */
export function useRowAnimation(list, flashListRef) {
  const [animation, setAnimation] = useState(null);

  useEffect(() => {
    let timer;
    const stopReaction = reaction(
      () => list.rows,
      (rows, previousRows) => {
        const hasMovedRows = previousRows.some(
          (row, index) => row.id !== rows[index]?.id,
        );
        if (hasMovedRows && !list.isReordering) {
          flashListRef?.current?.prepareForLayoutAnimationRender();
          setAnimation(ROW_ANIMATION);
          clearTimeout(timer);
          timer = setTimeout(() => setAnimation(null), 2 * DURATION_MS);
        }
      },
    );
    return () => {
      stopReaction();
      clearTimeout(timer);
    };
  }, [list, flashListRef]);

  return animation;
}
