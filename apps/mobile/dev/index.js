import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each root imports modules that fail on the other platform, so only one of them is loaded.
const { Root } = Platform.OS === 'web' ? require('./browser/Root') : require('./PhoneRoot');

registerRootComponent(Root);
