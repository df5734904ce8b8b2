import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { createMapView, MAP_HEIGHT, MAP_WIDTH } from '../../../data/lookup/map-view';
import type { CallerPosition } from '../../../domain/phonebook/caller-lookup';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

const LABEL_FONT = Platform.select({ ios: 'System', default: 'sans-serif' });

/** An offline map around `position`. Only an exact position has a dot inside its halo. */
export function CallerMap({ position, label }: { position: CallerPosition; label: string }) {
  const { i18n } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const { viewBox, svgPath, marker, cities } = createMapView(position);
  const isExact = position.precision === 'city';

  return (
    <View accessible role="img" aria-label={label} style={styles.map}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
        <Path
          d={svgPath}
          fill={theme.isDark ? theme.surface : theme.background}
          stroke={theme.inactiveTrack}
          strokeOpacity={0.6}
          strokeWidth={0.7}
          strokeLinejoin="round"
        />
        {cities.map(({ x, y, names }) => (
          <G key={names.en} fill={theme.secondaryText}>
            <Circle cx={x} cy={y} r={2} />
            <Text x={x + 5} y={y + 4} fontSize={11} fontFamily={LABEL_FONT}>
              {i18n.language === 'de' ? names.de : names.en}
            </Text>
          </G>
        ))}
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={17}
          fill={theme.primary}
          fillOpacity={0.2}
          stroke={isExact ? 'none' : theme.primary}
          strokeWidth={1.5}
        />
        {isExact && (
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={6}
            fill={theme.primary}
            stroke={theme.surface}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  map: { aspectRatio: MAP_WIDTH / MAP_HEIGHT, backgroundColor: theme.water },
}));
