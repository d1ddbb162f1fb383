import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import { useContentWidth } from "@/components/layout/useContentWidth";
import { radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

const TRACK_WIDTH = 72;

interface HorizontalScrollCardProps {
  label: string;
  contentWidth: number;
  children: ReactNode;
}

/** Has a scroll indicator that stays visible. The system's fades, which would hide that there is more. */
export function HorizontalScrollCard({ label, contentWidth, children }: HorizontalScrollCardProps) {
  const styles = useStyles();
  const visibleFraction = useContentWidth() / contentWidth;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollOffset.set(event.contentOffset.x);
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (scrollOffset.get() / contentWidth) * TRACK_WIDTH }],
  }));

  return (
    <>
      <View style={styles.card}>
        <Animated.ScrollView
          role="group"
          aria-label={label}
          horizontal
          bounces={false}
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          onScroll={handleScroll}
          contentContainerStyle={styles.content}
        >
          <View style={[styles.content, { width: contentWidth }]}>{children}</View>
        </Animated.ScrollView>
      </View>
      {visibleFraction < 1 && (
        <View style={styles.track}>
          <Animated.View
            style={[styles.thumb, { width: visibleFraction * TRACK_WIDTH }, thumbStyle]}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  content: { flexGrow: 1 },
  track: {
    width: TRACK_WIDTH,
    alignSelf: "center",
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  thumb: { height: spacing.xxs, borderRadius: radius.full, backgroundColor: colors.link },
}));
