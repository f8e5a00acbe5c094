import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../constants/layout';
import { useBottomInsetStyle } from '../../hooks/useBottomInsetStyle';
import { type ColorToken, useAppTheme } from '../../theme';
import EntranceView from './EntranceView';
import ToastHost from './ToastHost';

interface Props {
  header?: ReactNode;
  /** Pinned above the navigation bar or keyboard. */
  footer?: ReactNode;
  /** Floats over the bottom right corner of the content. */
  floatingAction?: ReactNode;
  /** Puts the content in a padded scroll view with an entrance animation. */
  scrollable?: boolean;
  background?: ColorToken;
  children?: ReactNode;
}

/** The frame of every screen: insets, keyboard avoidance, width limit and toast. */
export default function ScreenLayout({
  header,
  footer,
  floatingAction,
  scrollable = false,
  background = 'background',
  children,
}: Props) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInsetStyle = useBottomInsetStyle();
  const screenStyle = {
    backgroundColor: colors[background],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Animated.View style={[styles.fill, screenStyle, bottomInsetStyle]}>
      <View style={styles.column}>
        {header}
        <View style={styles.fill}>
          {scrollable ? (
            <ScrollView contentContainerStyle={styles.scrollContainer}>
              <EntranceView style={styles.scrollContent}>
                {children}
              </EntranceView>
            </ScrollView>
          ) : (
            children
          )}
          <View style={styles.floatingLayer}>
            <ToastHost />
            {floatingAction && (
              <View style={styles.floatingAction}>{floatingAction}</View>
            )}
          </View>
        </View>
        {footer}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  scrollContainer: { flexGrow: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  floatingLayer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  floatingAction: {
    alignSelf: 'flex-end',
    marginRight: spacing.xl,
    marginBottom: spacing.xl,
  },
});
