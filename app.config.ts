import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the API's address, from the API_URL environment variable, to the values in app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, extra: { apiUrl: process.env.API_URL } };
}
