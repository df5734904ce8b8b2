import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { APP_MARK } from '../constants/app-mark';

const DISPLAY_SIZE = 56;

export function AppMark() {
  const { size, cornerRadius, background, strokeWidth, strokes } = APP_MARK;
  return (
    <View aria-hidden>
      <Svg width={DISPLAY_SIZE} height={DISPLAY_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={cornerRadius} fill={background} />
        <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round">
          {strokes.map(({ path, color }) => (
            <Path key={path} d={path} stroke={color} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
