import {memo} from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from '../../theme';
import {
  getDotPoints,
  getPathData,
  PAGE_HEIGHT,
  PAGE_WIDTH,
} from '../../utils/stroke_paths';
import {PageSvg, ROUND_LINE_PROPS} from './ink_layer';

// In page units.
const DOT_SPACING = 500;
const DOT_DIAMETER = 46;

function getGridPathData() {
  let pathData = '';
  for (let y = DOT_SPACING / 2; y < PAGE_HEIGHT; y += DOT_SPACING) {
    for (let x = DOT_SPACING / 2; x < PAGE_WIDTH; x += DOT_SPACING) {
      pathData += getPathData(getDotPoints({x, y}));
    }
  }
  return pathData;
}

function DotGrid() {
  const {colors} = useTheme();
  return (
    <PageSvg>
      <Path
        {...ROUND_LINE_PROPS}
        d={getGridPathData()}
        stroke={colors.secondaryText}
        strokeOpacity={0.25}
        strokeWidth={DOT_DIAMETER}
      />
    </PageSvg>
  );
}

export default memo(DotGrid);
