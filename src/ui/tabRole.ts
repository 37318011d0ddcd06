import { Platform } from 'react-native';

/** VoiceOver reads a `tab` as plain text, with no hint that it can be tapped. */
export const tabRole = Platform.OS === 'ios' ? 'button' : 'tab';
