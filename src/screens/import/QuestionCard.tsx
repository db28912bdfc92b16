import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ToneIcon } from '../../components/ToneIcon';
import { spacing } from '../../theme';

interface QuestionCardProps {
  question: string;
  hint: string;
  answers: readonly { label: string; onPress: () => void }[];
}

export function QuestionCard({ question, hint, answers }: QuestionCardProps): ReactElement {
  return (
    <Card>
      <View role="alert" style={styles.question}>
        <ToneIcon icon="help" tone="warning" />
        <View style={styles.texts}>
          <AppText weight="semibold">{question}</AppText>
          <AppText variant="footnote" color="textMuted">
            {hint}
          </AppText>
        </View>
      </View>
      <View style={styles.answers}>
        {answers.map((answer, index) => (
          <Button key={index} {...answer} isCompact variant="secondary" style={styles.answer} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  answer: { flexGrow: 1 },
});
