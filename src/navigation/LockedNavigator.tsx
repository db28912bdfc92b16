import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext';
import { useProfiles } from '../hooks/session/useProfiles';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { CreateProfileScreen } from '../screens/onboarding/CreateProfileScreen';
import { ProfilePickerScreen } from '../screens/onboarding/ProfilePickerScreen';
import { UnlockScreen } from '../screens/onboarding/UnlockScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { AppNavigationContainer, Stack } from './AppNavigationContainer';

/** The screens that need no open profile. */
export function LockedNavigator(): ReactElement {
  const hasProfiles = useProfiles().length > 0;
  const { store } = useSession();
  const profileId = useStore(store, (state) => state.lockedProfileId);
  // A prompt right after "Lock now" would unlock at once for the face in front of the phone.
  const skipsBiometricPrompt = useStore(store, (state) => state.lockReason === 'user');
  const unlockState = {
    routes: [
      { name: 'ProfilePicker' },
      { name: 'Unlock', params: { profileId, skipsBiometricPrompt } },
    ],
  };

  return (
    <AppNavigationContainer initialState={profileId && hasProfiles ? unlockState : undefined}>
      {hasProfiles ? (
        <>
          <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
          <Stack.Screen name="Unlock" component={UnlockScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Screen name="CreateProfile" component={CreateProfileScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
    </AppNavigationContainer>
  );
}
