import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface StateCardProps {
  picture: ReactNode;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** The layout that EmptyState and ErrorState share. */
export function StateCard({ picture, title, message, children }: StateCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {picture}
      <View style={styles.column}>
        <AppText role="heading" variant="title2" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.column}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
  column: { width: '100%', maxWidth: 400, gap: spacing.sm },
});
