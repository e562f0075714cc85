import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev API runs on the computer that serves the bundle, so a phone needs no configuration. */
export function getDevApiUrl(): string {
  const bundlerHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
