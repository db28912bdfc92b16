import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';

/** Shows the `errorMessage` of an action, when there is one. */
export function ErrorBanner({ message }: { message: string | undefined }): ReactElement | null {
  return message ? <Banner tone="error" message={message} /> : null;
}
