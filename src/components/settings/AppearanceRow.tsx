import { ChoiceRow } from '@/components/ui';
import { useSetting } from '@/hooks/useSetting';
import { THEMES } from '@/model/settings';

import { PickerRow } from './PickerRow';

const THEME_NAMES = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceRow() {
  const [current, setTheme] = useSetting('theme');

  return (
    <PickerRow icon="moon-outline" title="Appearance" value={THEME_NAMES[current]}>
      {(close) =>
        THEMES.map((theme) => (
          <ChoiceRow
            key={theme}
            title={THEME_NAMES[theme]}
            chosen={theme === current}
            onPress={() => {
              close();
              setTheme(theme);
            }}
          />
        ))
      }
    </PickerRow>
  );
}
