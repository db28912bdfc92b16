import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { Card } from './Card';
import { ListGroup } from './ListGroup';
import { useAnimatedNumber } from './useAnimatedNumber';

/** Most reads finish sooner, and a skeleton that flashes looks slower than none. */
const APPEARANCE_DELAY_MS = 150;

function useDelayedOpacity(): Animated.Value {
  return useAnimatedNumber(1, { initialValue: 0, delayMs: APPEARANCE_DELAY_MS });
}

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  isOnHeader?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  isOnHeader = false,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useDelayedOpacity();
  const backgroundColor = isOnHeader ? colors.headerControl : colors.surfaceMuted;
  return (
    <Animated.View
      aria-hidden
      style={[styles.block, { width, height, opacity, backgroundColor }, style]}
    />
  );
}

/** Announces its skeletons to a screen reader as one progress indicator. */
export function LoadingRegion({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const opacity = useDelayedOpacity();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('components.loading')}
      style={[{ opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}

/** A card with a title and a block of `height` points. */
export function CardSkeleton({
  height = 160,
  style,
}: Pick<SkeletonProps, 'height' | 'style'>): ReactElement {
  return (
    <LoadingRegion style={style}>
      <Card>
        <Skeleton width="45%" height={20} />
        <Skeleton height={height} />
      </Card>
    </LoadingRegion>
  );
}

/** A card of list rows. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <LoadingRegion>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton
              width={sizes.categoryIcon}
              height={sizes.categoryIcon}
              style={styles.circle}
            />
            <View style={styles.texts}>
              <Skeleton width="70%" />
              <Skeleton width="45%" height={10} />
            </View>
            <Skeleton width={60} />
          </View>
        ))}
      </ListGroup>
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.small },
  circle: { borderRadius: radii.full },
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.sm },
});
