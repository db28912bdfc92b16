import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import type { AccountColor } from '../../domain/accounts';
import { spacing } from '../../theme';

interface PlanningPromptProps {
  icon: IconName;
  color: AccountColor;
  title: string;
  message: string;
  /** From 0 to 1, for a feature that is waiting for more history. */
  progress?: number;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** The dashboard card of the budget or the forecast, before it has figures to show. */
export function PlanningPrompt(props: PlanningPromptProps): ReactElement {
  const { icon, color, title, message, progress = 0, onPress, style } = props;
  return (
    <Card
      accessibilityLabel={`${title}, ${message}`}
      onPress={onPress}
      style={[styles.card, style]}
    >
      <View style={styles.row}>
        <CategoryIcon icon={icon} color={color} size={48} />
        <View style={styles.texts}>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="footnote" color="textMuted">
            {message}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={17} color="outline" />
      </View>
      {progress > 0 && (
        <ProgressBar progress={progress} color={color} accessibilityLabel={message} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
