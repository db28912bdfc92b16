import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createPreviewServices } from './preview/createPreviewServices';

async function startApp(): Promise<void> {
  const isFreshInstall = new URLSearchParams(location.search).has('empty');
  const platformServices = await createPreviewServices(isFreshInstall ? 'empty' : 'demo');
  registerRootComponent(() => <App platformServices={platformServices} />);
}

void startApp();
