import type { Ledger } from '../src/services/ledger/Ledger';
import { mockAppState } from './fakes/mockAppState';
import { renderProfileApp } from './renderProfileApp';

/** `renderProfileApp`, with the functions that send the app to the background. */
export async function renderLockableApp(arrange?: (ledger: Ledger) => Promise<unknown>) {
  const setAppState = mockAppState();
  const app = await renderProfileApp(arrange);
  async function leaveApp(seconds: number, state: 'background' | 'inactive' = 'background') {
    await setAppState(state);
    app.platform.clock.advanceSeconds(seconds);
    await setAppState('active');
  }
  return { ...app, setAppState, leaveApp };
}
