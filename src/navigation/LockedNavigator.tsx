import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext';
import { useProfiles } from '../hooks/session/useProfiles';
import { CreateProfileScreen } from '../screens/onboarding/CreateProfileScreen';
import { ProfilePickerScreen } from '../screens/onboarding/ProfilePickerScreen';
import { UnlockScreen } from '../screens/onboarding/UnlockScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { AppNavigationContainer, Stack } from './AppNavigationContainer';

/** The screens that need no open profile. */
export function LockedNavigator(): ReactElement {
  const hasProfiles = useProfiles().length > 0;
  const profileId = useStore(useSession().store, (state) => state.lockedProfileId);
  const unlockState = {
    routes: [{ name: 'ProfilePicker' }, { name: 'Unlock', params: { profileId } }],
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
    </AppNavigationContainer>
  );
}
