import { Share } from 'react-native';

/** Rejects only if the share sheet cannot be shown. Closing it is no failure. */
export const shareText = (message) => Share.share({ message });
