import Constants from 'expo-constants';
import { DEVELOPMENT_RELAY_PORT } from './relay/settings';

/** Returns `EXPO_PUBLIC_API_URL`, or else the address of the development relay on `hostname`. */
export function getRelayUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${DEVELOPMENT_RELAY_PORT}`;
}

/** A phone finds the development relay on the computer from which it loaded the app. */
export function getDeviceRelayUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri ?? 'localhost';
  return getRelayUrl(new URL(`http://${metroHost}`).hostname);
}
