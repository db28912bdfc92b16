import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Makes a back swipe or Android's back button call `onBack` instead of leaving the screen. */
export function useStepBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack?.();
    else navigation.dispatch(action);
  });
}
