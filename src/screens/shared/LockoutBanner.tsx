import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useTheme } from '../../contexts/ThemeContext';
import { LOCKOUT_SECONDS, MAX_PASSWORD_ATTEMPTS } from '../../domain/profiles';

const RING_SIZE = 56;
const RING_RADIUS = 25;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function LockoutBanner({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const countdownRing = (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arc}>
        <Circle
          cx={RING_SIZE / 2}
          cy={RING_SIZE / 2}
          r={RING_RADIUS}
          fill="none"
          stroke={colors.error}
          strokeWidth={5}
          strokeLinecap="round"
          strokeDasharray={[(RING_LENGTH * remainingSeconds) / LOCKOUT_SECONDS, RING_LENGTH]}
        />
      </Svg>
      <AppText variant="title2" color="error" isTabular maxFontSizeMultiplier={1.2}>
        {remainingSeconds}
      </AppText>
    </View>
  );
  return (
    <Banner
      tone="error"
      leading={countdownRing}
      title={t('profiles.lockout.title', { attemptCount: MAX_PASSWORD_ATTEMPTS })}
      message={t('profiles.lockout.message', { seconds: LOCKOUT_SECONDS })}
    />
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
