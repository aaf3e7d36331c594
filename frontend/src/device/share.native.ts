import { Platform, Share } from 'react-native';

import type { ShareOutcome } from './shareOutcome';

export async function shareLink(title: string, url: string): Promise<ShareOutcome> {
  // Android ignores `url`.
  const content =
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` };
  const { action } = await Share.share(content);
  return action === Share.sharedAction ? 'shared' : 'dismissed';
}
