import { fontFamilies } from './tokens';

// The package root would bundle all fourteen styles.
export const FONT_FILES = {
  [fontFamilies.medium]: require('@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf'),
  [fontFamilies.bold]: require('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
  [fontFamilies.extraBold]: require('@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf'),
};
