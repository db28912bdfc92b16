import { act, screen } from '@testing-library/react-native';
import { createTestProfile } from '../../../test/createTestProfile';
import { renderLockableApp } from '../../../test/renderLockableApp';
import { pressControl, submitPassword } from '../../../test/screenSteps';
import { createSessionActions } from './createSessionActions';

const UNLOCK_TEXT = 'Enter your password to open this profile';

async function renderAppWithBiometrics() {
  const app = await renderLockableApp();
  await pressControl('Settings');
  await pressControl('Biometric unlock', 'switch');
  await submitPassword('Turn on');
  await screen.findByRole('switch', { name: 'Biometric unlock', checked: true });
  app.platform.keystore.promptCount = 0;
  return app;
}

describe('auto-lock', () => {
  it.each([
    [59, 'background', false],
    [60, 'background', true],
    [-3600, 'background', true],
    [3600, 'inactive', false],
  ] as const)('after %i s as %s, isLocked=%s', async (seconds, state, isLocked) => {
    const { leaveApp } = await renderLockableApp();

    await leaveApp(seconds, state);

    expect(screen.queryByText(UNLOCK_TEXT) !== null).toBe(isLocked);
  });

  it('closes the database', async () => {
    const { leaveApp, ledger } = await renderLockableApp();

    await leaveApp(60);

    await expect(ledger.db.getAll('SELECT 1')).rejects.toBeDefined();
  });

  it('stays locked when a password change ends after it', async () => {
    const { leaveApp, session } = await renderLockableApp();
    const previousProfile = session.store.getState().openProfile;
    await leaveApp(60);
    const nextProfile = await createTestProfile(session.registry);

    await act(() => createSessionActions(session).enterProfile(nextProfile, previousProfile));

    expect(screen.getByText(UNLOCK_TEXT)).toBeOnTheScreen();
  });
});

describe('the biometric prompt', () => {
  it('waits for the foreground after an immediate lock', async () => {
    const { platform, setAppState } = await renderAppWithBiometrics();
    await pressControl(/^Auto-lock/);
    await pressControl(/^Immediately/, 'radio');

    await setAppState('background');
    expect(screen.getByText(UNLOCK_TEXT)).toBeOnTheScreen();
    expect(platform.keystore.promptCount).toBe(0);

    await setAppState('active');
    expect(await screen.findByText('Appearance')).toBeOnTheScreen();
  });

  it('does not come back after a refusal', async () => {
    const { platform, leaveApp } = await renderAppWithBiometrics();
    platform.keystore.isRefusing = true;
    await leaveApp(60);

    await leaveApp(1, 'inactive');

    expect(platform.keystore.promptCount).toBe(1);
  });

  it('does not show after "Lock now"', async () => {
    const { platform } = await renderAppWithBiometrics();

    await pressControl('Lock now');

    expect(screen.getByText(UNLOCK_TEXT)).toBeOnTheScreen();
    expect(platform.keystore.promptCount).toBe(0);
  });
});
