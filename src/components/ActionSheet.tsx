import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme';
import { type SheetProps, BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { ToneIcon } from './ToneIcon';
import { runAfterSheetDismissal } from './sheetPresentation';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  /** Runs once the sheet has left the screen, so it may open any other modal. */
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: readonly SheetAction[] }): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.actions}>
        {actions.map(({ label, description, icon, onPress, isDestructive, isDisabled }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            titleColor={isDestructive ? 'error' : 'text'}
            leading={<ToneIcon icon={icon} tone={isDestructive ? 'error' : 'info'} />}
            hasChevron={false}
            isDisabled={isDisabled}
            onPress={() => {
              sheetProps.onClose();
              runAfterSheetDismissal(onPress);
            }}
            style={styles.action}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.md },
  action: { borderRadius: radii.banner },
});
