import Constants from 'expo-constants';

export function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error(
      'extra.apiUrl is not set. Build the app with the API_URL environment variable.'
    );
  }
  return apiUrl;
}
