import { useState } from 'react';
import { getMediaId } from '@glowstep/core/contract/media';
import { useAdapters } from '../../../provider/AdaptersContext';

/** An absolute URI that changes with the file only. Every poll signs `mediaUrl` anew, which would reload it. */
export function useStableMediaUri(mediaUrl: string | null): string | null {
  const { apiOrigin } = useAdapters();
  const [stableUrl, setStableUrl] = useState(mediaUrl);
  if (getMediaId(stableUrl ?? '') !== getMediaId(mediaUrl ?? '')) setStableUrl(mediaUrl);
  return stableUrl && apiOrigin + stableUrl;
}
