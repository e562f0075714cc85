import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Services } from '../services/services';
import { App } from './App';

/** Starts the app on `services`. `overlay` is rendered above every screen. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  // The root layout hides the splash screen once the session and the fonts are loaded.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} overlay={overlay} />);
}
