import { Linking } from 'react-native';

export const showAppSettings: (() => void) | null = () => void Linking.openSettings();
