import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google Maps crashes without a key, so an Android build that has none goes without the map. */
export const canShowMap =
  Platform.OS !== 'android' || Boolean(Constants.expoConfig?.extra?.hasMapsKey);
