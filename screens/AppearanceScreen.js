import { RadioGroup } from '../components/controls/RadioGroup';
import { Screen, ScrollContent } from '../components/layout/Screen';
import { APPEARANCE_OPTIONS } from '../constants/settings';
import { useAppState, useOperations } from '../hooks/useAppContext';
import { useLocale } from '../hooks/useLocale';

export function AppearanceScreen() {
  const { t } = useLocale();
  const { setAppearance } = useOperations();
  const appearance = useAppState((state) => state.settings.appearance);
  return (
    <Screen title={t('settings.appearance')}>
      <ScrollContent>
        <RadioGroup
          label={t('settings.appearance')}
          options={APPEARANCE_OPTIONS.map((value) => ({ value, label: t(`appearances.${value}`) }))}
          value={appearance}
          onChange={setAppearance}
        />
      </ScrollContent>
    </Screen>
  );
}
