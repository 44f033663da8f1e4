import { VideoView, type VideoViewProps } from 'expo-video';

/**
 * Android's default surface ignores mirroring, rounding and opacity, and does not stack over the camera.
 * iOS would offer Live Text on a paused frame.
 */
export function PlayerView(props: VideoViewProps) {
  return <VideoView {...props} surfaceType="textureView" allowsVideoFrameAnalysis={false} />;
}
