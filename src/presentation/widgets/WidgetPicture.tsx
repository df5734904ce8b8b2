import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import { Children, isValidElement, useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  FlexWidget,
  ListWidget,
  TextWidget,
  type SizeStyleProps,
} from 'react-native-android-widget';
import type { WidgetContent } from '../../domain/widgets/widget-content';
import { useTheme } from '../hooks/useTheme';
import { WidgetLayout } from './WidgetLayout';
import { WidgetIcon } from './WidgetParts';

function convertLength(length: SizeStyleProps['width']): DimensionValue | undefined {
  if (length === 'wrap_content') {
    return undefined;
  }
  return length === 'match_parent' ? '100%' : length;
}

function convertStyle<Style extends SizeStyleProps>({ width, height, ...style }: Style) {
  return { ...style, width: convertLength(width), height: convertLength(height) };
}

function isElementOf<Props>(
  node: ReactNode,
  component: (props: Props) => unknown,
): node is ReactElement<Props> {
  return isValidElement(node) && node.type === component;
}

/** Replaces the widget library's primitives with views. */
function convertNodes(nodes: unknown): ReactNode {
  return Children.map(nodes as ReactNode, node => {
    if (isElementOf(node, FlexWidget)) {
      const { style = {} } = node.props;
      return (
        <View style={[styles.bounded, convertStyle(style)]}>
          {convertNodes(node.props.children)}
        </View>
      );
    }
    if (isElementOf(node, TextWidget)) {
      const { text, maxLines, style = {} } = node.props;
      return (
        <Text
          allowFontScaling={false}
          numberOfLines={maxLines}
          style={[styles.bounded, convertStyle(style)]}
        >
          {text}
        </Text>
      );
    }
    if (isElementOf(node, WidgetIcon)) {
      return <MaterialIcons {...node.props} />;
    }
    if (isElementOf(node, ListWidget)) {
      return <View style={styles.list}>{convertNodes(node.props.children)}</View>;
    }
    return (
      isValidElement(node) && convertNodes((node.type as (props: unknown) => ReactNode)(node.props))
    );
  });
}

interface WidgetPictureProps {
  content: WidgetContent;
  height: number;
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows a widget's own layout inside the app. The library's preview works only on Android. */
export function WidgetPicture({ content, height, label, style }: WidgetPictureProps) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[{ height }, style]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {convertNodes(<WidgetLayout content={content} size={{ width, height }} theme={theme} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  // An Android view never grows wider than its parent.
  bounded: { maxWidth: '100%' },
  list: { flex: 1, overflow: 'hidden' },
});
