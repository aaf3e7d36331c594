import type { Fix, Post } from '@nightlife/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { upload } from '@/api/client';
import type { PickedMedia } from '@/device/pickedMedia';

import { useCityId } from './useCities';
import { refreshHome } from './useFeed';

export interface Draft {
  caption: string;
  media: PickedMedia | null;
  /** Without it no coordinates are sent, so the post cannot go live. */
  liveAt: { roomId: string; fix: Fix } | null;
}

export function useSharePost(): { share: UseMutationResult<Post, Error, Draft>; progress: number } {
  const cityId = useCityId();
  const [progress, setProgress] = useState(0);
  // One key until a try succeeds, so that a retry makes one post.
  const idempotencyKey = useRef<string>(null);

  const share = useMutation({
    async mutationFn({ caption, media, liveAt }: Draft) {
      const data = new FormData();
      const fields = {
        cityId,
        kind: media?.kind ?? 'text',
        caption,
        roomId: liveAt?.roomId,
        ...liveAt?.fix,
      };
      for (const [name, value] of Object.entries(fields)) {
        if (value !== undefined) data.append(name, String(value));
      }
      if (media) data.append('media', media.formPart);

      setProgress(0);
      const headers = { 'Idempotency-Key': (idempotencyKey.current ??= randomUUID()) };
      const shared = await upload<Post>(
        { method: 'POST', url: '/posts', data, headers },
        setProgress,
      );
      idempotencyKey.current = null;
      void refreshHome();
      return shared;
    },
  });
  return { share, progress };
}
