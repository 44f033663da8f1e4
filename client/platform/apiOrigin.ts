import Constants from 'expo-constants';

export function getApiOrigin(): string {
  const apiOrigin: string | undefined = Constants.expoConfig?.extra?.apiOrigin;
  if (!apiOrigin) throw new Error('API_ORIGIN was not set when the app was built.');
  return new URL(apiOrigin).origin;
}
