import { StageBar } from '../controls/StageBar';
import { FailurePage } from '../FailurePage';
import { MessagePage } from '../MessagePage';
import { usePracticeField } from '../PracticeContext';
import { ResultsSheet } from '../results/ResultsSheet';
import { DanceOverlay } from './DanceOverlay';
import { PermissionMessage } from './PermissionMessage';
import type { CameraState } from './useCamera';
import { WholeRoutineSetup } from './WholeRoutineSetup';

/** What lies over the camera and the pro in every mode but Watch. */
export function CameraOverlay({ camera }: { camera: CameraState }) {
  const phase = usePracticeField('phase');
  if (phase === 'setup') return <WholeRoutineSetup />;
  if (phase === 'results') return <ResultsSheet />;
  if (camera.status === 'failed') return <FailurePage part={camera.part} onRetry={camera.retry} />;
  if (camera.status === 'denied') {
    return (
      <MessagePage header={<StageBar />}>
        <PermissionMessage onRetry={camera.retry} />
      </MessagePage>
    );
  }
  return <DanceOverlay />;
}
