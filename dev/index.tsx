import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { seedDemoProfile } from './demo/seedDemoProfile';
import { createPreviewServices } from './preview/createPreviewServices';

async function startApp(): Promise<void> {
  const isFreshInstall = new URLSearchParams(location.search).has('empty');
  const platformServices = await createPreviewServices(isFreshInstall ? 'empty' : 'demo');
  if (!isFreshInstall) await seedDemoProfile(platformServices);
  registerRootComponent(() => <App platformServices={platformServices} />);
}

void startApp();
