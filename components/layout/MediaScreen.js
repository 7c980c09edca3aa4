import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { useLocale } from '../../hooks/useLocale';
import { ThemeContext } from '../../hooks/useTheme';
import { mediaTheme } from '../../styles/themes';
import { CloseIcon } from '../icons';
import { BackButton } from './Header';
import { Screen } from './Screen';

/** A screen that is black in both themes, with a close button. */
export function MediaScreen(screenProps) {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={mediaTheme}>
      {isFocused && <StatusBar style="light" />}
      <Screen
        leading={<BackButton icon={CloseIcon} label={t('common.close')} />}
        {...screenProps}
      />
    </ThemeContext>
  );
}
