import { useQuery } from '@tanstack/react-query';

import { ChoiceRow, Loaded } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';
import { LANGUAGE_NAMES, type Language } from '@/model/language';

import { PickerRow } from './PickerRow';

export function LanguagesRow() {
  const { ocr } = useApp().services;
  const offered = useQuery({ queryKey: ['languages'], queryFn: () => ocr.languages() });
  const [stored, setChosen] = useSetting('ocrLanguages');
  // The default includes the phone's own language, which its engine may not read.
  const chosen = stored.filter((language) => offered.data?.includes(language) ?? true);

  function toggle(language: Language): void {
    const others = chosen.filter((other) => other !== language);
    if (!chosen.includes(language)) setChosen([...chosen, language]);
    else if (others.length > 0) setChosen(others);
  }

  function renderChoice(language: Language) {
    return (
      <ChoiceRow
        key={language}
        multiple
        title={LANGUAGE_NAMES[language]}
        chosen={chosen.includes(language)}
        onPress={() => toggle(language)}
      />
    );
  }

  return (
    <PickerRow
      icon="language-outline"
      title="OCR languages"
      value={chosen.map((language) => LANGUAGE_NAMES[language]).join(', ')}
      hint="Keep at least one. Fewer languages read faster."
    >
      {() => <Loaded query={offered}>{(languages) => languages.map(renderChoice)}</Loaded>}
    </PickerRow>
  );
}
