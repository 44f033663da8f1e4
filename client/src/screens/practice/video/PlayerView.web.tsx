import { VideoView, type VideoViewProps } from 'expo-video';

// expo-video and expo-audio discard the promise of `play()`, which rejects when a pause or an unmount
// overtakes it, or when the browser refuses to autoplay. The player's state already reflects each case.
window.addEventListener('unhandledrejection', (event) => {
  if (event.reason instanceof DOMException && event.reason.message.includes('play()')) event.preventDefault();
});

export function PlayerView(props: VideoViewProps) {
  return <VideoView {...props} playsInline />;
}
