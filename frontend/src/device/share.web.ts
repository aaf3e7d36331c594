import { setStringAsync } from 'expo-clipboard';

import type { ShareOutcome } from './shareOutcome';

export async function shareLink(title: string, url: string): Promise<ShareOutcome> {
  if ('share' in navigator) {
    return navigator.share({ title, url }).then(
      () => 'shared',
      () => 'dismissed',
    );
  }
  if (!(await setStringAsync(url))) throw new Error('The browser would not copy the link.');
  return 'copied';
}
