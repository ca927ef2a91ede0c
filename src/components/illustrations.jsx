import {useWindowDimensions} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {illustration, useTheme} from '../theme';

// In a shorter window, a full-size picture pushes the button under the capture bar.
const FULL_SIZE_MIN_HEIGHT = 660;

function Illustration({viewBox, children}) {
  const scale = useWindowDimensions().height < FULL_SIZE_MIN_HEIGHT ? 0.5 : 1;
  return (
    <Svg aria-hidden width={160 * scale} height={148 * scale} viewBox={viewBox}>
      {children}
    </Svg>
  );
}

function Page() {
  return (
    <>
      <Path
        d="M6 0h46l20 20v64a6 6 0 0 1-6 6H6a6 6 0 0 1-6-6V6a6 6 0 0 1 6-6z"
        fill={illustration.paper}
      />
      <Path d="M52 0l20 20H58a6 6 0 0 1-6-6z" fill={illustration.paperFold} />
      <Path
        d="M13 25h28M13 38h46M13 51h46M13 64h32"
        stroke={illustration.paperLine}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </>
  );
}

export function FolderIllustration() {
  return (
    <Illustration viewBox="0 0 160 148">
      <Path
        d="M10 34a14 14 0 0 1 14-14h30l14 14h68a14 14 0 0 1 14 14v50H10z"
        fill={illustration.folderBack}
      />
      <Rect
        x={30}
        y={12}
        width={66}
        height={84}
        rx={6}
        fill={illustration.paperTint}
        transform="rotate(-8 63 54)"
      />
      <G transform="translate(66 2) rotate(6)">
        <Page />
      </G>
      <Rect
        x={4}
        y={58}
        width={152}
        height={74}
        rx={14}
        fill={illustration.folderFront}
      />
    </Illustration>
  );
}

/** Pages, the rear one in the palette colour `color`. */
export function NoteIllustration({color}) {
  const {palette} = useTheme();
  return (
    <Illustration viewBox="0 0 130 120">
      <Rect
        x={18}
        y={14}
        width={72}
        height={90}
        rx={8}
        fill={palette[color].solid}
        transform="rotate(-10 54 59)"
      />
      <G transform="translate(44 10) rotate(6)">
        <Page />
      </G>
    </Illustration>
  );
}

export function AppIcon() {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={56} height={56} viewBox="0 0 56 56">
      <Rect width={56} height={56} rx={13} fill={colors.accent} />
      <Path
        d="M18 12h20a5 5 0 0 1 5 5v16L32 44H18a5 5 0 0 1-5-5V17a5 5 0 0 1 5-5z"
        fill={illustration.paper}
      />
      <Path d="M43 33L32 44v-7a4 4 0 0 1 4-4z" fill={illustration.paperFold} />
      <Path
        d="M20 21h16M20 28h10"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
