import { useEffect, useEffectEvent, useRef } from 'react';
import type { ModelSelector } from '@glowstep/core/pose/modelSelector';
import type { PoseCameraProps } from '../../../src/interfaces/PoseSource';
import type { PoseWorker } from './startPoseWorker';
import { trackCamera } from './trackCamera';

interface BrowserPoseCameraProps extends PoseCameraProps {
  modelSelector: ModelSelector<PoseWorker>;
}

export function BrowserPoseCamera({
  modelSelector,
  onSample,
  onFailure,
  getPlayback,
}: BrowserPoseCameraProps) {
  const parentRef = useRef<HTMLDivElement>(null);
  const emitSample = useEffectEvent(onSample);
  const emitFailure = useEffectEvent(onFailure);
  const isRunActive = useEffectEvent(() => getPlayback().isRunActive);

  useEffect(() => {
    if (!parentRef.current) return;
    const controller = new AbortController();
    const { signal } = controller;
    void trackCamera(parentRef.current, { modelSelector, onSample: emitSample, isRunActive, signal }).then(
      (failure) => {
        if (!failure || signal.aborted) return;
        controller.abort();
        emitFailure(failure);
      },
    );
    return () => controller.abort();
  }, [modelSelector]);

  return <div ref={parentRef} style={{ position: 'absolute', inset: 0, display: 'flex' }} />;
}
