import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Widget } from '../../src/domain/widgets/widget';
import { SPACING } from '../../src/presentation/constants/theme';
import { WidgetConfigScreen } from '../../src/presentation/screens/widgets/WidgetConfigScreen';
import { WidgetPicture } from '../../src/presentation/widgets/WidgetPicture';
import type { FakePlatform } from '../fakes/fake-platform';

const TILE_SIZES = [
  { width: 130, height: 220 },
  { width: 170, height: 200 },
  { width: 170, height: 150 },
  { width: 276, height: 110 },
];

/** What the default number of cells measures on different launchers, and the smallest size. */
const SIZES_BY_KIND = {
  device: TILE_SIZES,
  switch: TILE_SIZES,
  deviceList: [
    { width: 276, height: 220 },
    { width: 328, height: 290 },
  ],
  calls: [
    { width: 276, height: 102 },
    { width: 328, height: 70 },
  ],
};

/** Stands in for Android's launcher: it configures `widget`, and then shows its last drawing. */
export function PreviewLauncher({ platform, widget }: { platform: FakePlatform; widget: Widget }) {
  const [isConfiguring, setIsConfiguring] = useState(true);
  const content = useStore(platform.widgetHost.drawings, drawings => drawings[widget.id]?.at(-1));
  if (isConfiguring) {
    return <WidgetConfigScreen widget={widget} onClose={() => setIsConfiguring(false)} />;
  }
  return (
    <View style={styles.homeScreen}>
      {content &&
        SIZES_BY_KIND[widget.kind].map(({ width, height }) => (
          <WidgetPicture
            key={height}
            content={content}
            height={height}
            label={`${width} × ${height}`}
            style={{ width }}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  homeScreen: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingTop: SPACING.xxl,
    backgroundColor: '#64748B',
  },
});
