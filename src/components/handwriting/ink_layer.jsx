import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../theme';
import {getInkColor} from '../../theme/ink';
import {
  getLineWidth,
  mergeStrokes,
  PAGE_HEIGHT,
  PAGE_WIDTH,
} from '../../utils/stroke_paths';

const WHOLE_PAGE = {x: 0, y: 0, width: PAGE_WIDTH, height: PAGE_HEIGHT};

export const ROUND_LINE_PROPS = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

/** Covers its parent with an `Svg` that shows `area`, given in page units. */
export function PageSvg({area = WHOLE_PAGE, children}) {
  const viewBox = `${area.x} ${area.y} ${area.width} ${area.height}`;
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

const InkPath = memo(function InkPath({pathData, color, width}) {
  const theme = useTheme();
  return (
    <Path
      {...ROUND_LINE_PROPS}
      testID="ink"
      d={pathData}
      stroke={getInkColor(color, theme)}
      strokeWidth={getLineWidth(width)}
    />
  );
});

/** Draws finished `strokes`. */
function InkLayer({strokes, area}) {
  // On Android even a blank Svg allocates a bitmap of its size.
  if (strokes.length === 0) {
    return null;
  }
  return (
    <PageSvg area={area}>
      {mergeStrokes(strokes).map(({id, ...path}) => (
        <InkPath key={id} {...path} />
      ))}
    </PageSvg>
  );
}

function arePropsEqual(previous, next) {
  return (
    previous.area === next.area &&
    previous.strokes.length === next.strokes.length &&
    previous.strokes.every((stroke, index) => stroke === next.strokes[index])
  );
}

export default memo(InkLayer, arePropsEqual);

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
