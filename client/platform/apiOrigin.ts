export function getApiOrigin(): string {
  const apiOrigin = process.env.EXPO_PUBLIC_API_ORIGIN;
  if (!apiOrigin) throw new Error('EXPO_PUBLIC_API_ORIGIN was not set when the app was built.');
  return new URL(apiOrigin).origin;
}
