import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {illustration, useTheme} from '../../theme';

function Tile({children}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={72} height={72} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={14} fill={colors.fill} />
      <G strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

function Square({x, y, size, fill}) {
  return (
    <Rect x={x} y={y} width={size} height={size} rx={size * 0.3} fill={fill} />
  );
}

function TextLines({path}) {
  const {colors} = useTheme();
  return (
    <Path
      d={path}
      stroke={colors.secondaryText}
      strokeWidth={3}
      opacity={0.5}
    />
  );
}

export function LongPressIllustration() {
  const {colors, palette} = useTheme();
  return (
    <Tile>
      <Square x={10} y={10} size={14} fill={palette.blue.solid} />
      <Square x={29} y={10} size={14} fill={palette.green.solid} />
      <Square x={48} y={10} size={14} fill={palette.pink.solid} />
      <Square x={10} y={29} size={14} fill={palette.purple.solid} />
      <Circle cx={46} cy={48} r={17} fill={colors.accent} opacity={0.2} />
      <Circle cx={46} cy={48} r={12} fill={colors.accent} opacity={0.3} />
      <Circle cx={46} cy={48} r={7} fill={colors.accent} />
    </Tile>
  );
}

export function GalleryIllustration() {
  const {colors} = useTheme();
  return (
    <Tile>
      <Rect
        x={8}
        y={11}
        width={56}
        height={17}
        rx={8.5}
        fill={colors.surface}
      />
      <G fill="none" stroke={colors.secondaryText} strokeWidth={1.5}>
        <Circle cx={17} cy={19} r={3} />
        <Path d="M19.5 21.5l2 2" />
      </G>
      <Square x={9} y={36} size={24} fill={colors.accent} />
      <Path
        d="M17 41.5h8a2.5 2.5 0 0 1 2.5 2.5v6l-4.5 4.5h-6a2.5 2.5 0 0 1-2.5-2.5v-8a2.5 2.5 0 0 1 2.5-2.5z"
        fill={illustration.paper}
      />
      <Path d="M18 45.5h6M18 49h3" stroke={colors.accent} strokeWidth={1.5} />
      <TextLines path="M28 19.5h20M40 44h21M40 52h13" />
    </Tile>
  );
}

export function ResizeIllustration() {
  const {colors, palette} = useTheme();
  return (
    <Tile>
      <Rect
        x={10}
        y={10}
        width={50}
        height={50}
        rx={9}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeDasharray="3 4"
      />
      <Rect x={14} y={14} width={30} height={30} rx={6} fill={colors.surface} />
      <Square x={19} y={19} size={8} fill={palette.blue.solid} />
      <TextLines path="M20 32h18M20 38h11" />
      <Circle cx={57} cy={57} r={9} fill={colors.accent} />
      <Path
        d="M54 54l6 6M60 55.5V60h-4.5"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={1.5}
      />
    </Tile>
  );
}

export function PickerIllustration() {
  const {colors, palette} = useTheme();
  return (
    <Tile>
      <Rect x={8} y={9} width={56} height={54} rx={8} fill={colors.surface} />
      <Square x={14} y={15} size={10} fill={palette.green.solid} />
      <Square x={14} y={31} size={10} fill={palette.blue.solid} />
      <Square x={14} y={47} size={10} fill={palette.yellow.solid} />
      <TextLines path="M30 20h22M30 36h12M30 52h18" />
      <Circle cx={54} cy={36} r={6} fill={colors.accent} />
      <Path
        d="M51.5 36l2 2 3-3.5"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={1.5}
      />
    </Tile>
  );
}
