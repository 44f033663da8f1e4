import type { PoseCameraProps, PoseSource } from '../../../client/src/interfaces/PoseSource';
import { useDevSetting } from '../devSetting';
import { replayPoseSource } from './replayPoseSource';
import { isReplayEnabledSetting } from './replaySettings';

/** A source that is `realSource` or the replay, as the dev menu says at the time. */
export function selectPoseSource(realSource: PoseSource): PoseSource {
  function getSource(isReplayEnabled = isReplayEnabledSetting.get()): PoseSource {
    return isReplayEnabled ? replayPoseSource : realSource;
  }

  function SelectedCamera(props: PoseCameraProps) {
    const { Camera } = getSource(useDevSetting(isReplayEnabledSetting));
    return <Camera {...props} />;
  }

  return {
    preload: () => getSource().preload(),
    Camera: SelectedCamera,
    requestPermission: () => getSource().requestPermission(),
    hasPermission: () => getSource().hasPermission(),
  };
}
