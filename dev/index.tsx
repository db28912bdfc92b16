import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { seedDemoProfile } from './demo/seedDemoProfile';
import { createPreviewServices } from './preview/createPreviewServices';
import { keepHiddenScreenLayout } from './preview/keepHiddenScreenLayout';

async function startApp(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const deviceName = (['empty', 'extreme'] as const).find((name) => parameters.has(name)) ?? 'demo';
  const platformServices = await createPreviewServices(deviceName, parameters.get('today'));
  if (deviceName !== 'empty') await seedDemoProfile(platformServices, deviceName);
  keepHiddenScreenLayout();
  registerRootComponent(() => <App platformServices={platformServices} />);
}

void startApp();
