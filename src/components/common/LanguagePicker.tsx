import { useTranslation } from 'react-i18next';
import type { Language } from '../../i18n';
import { useLanguage } from './hooks/useLanguage';
import { SegmentedControl } from './SegmentedControl';

// Each language is named in itself, so these labels are not translated.
const options = [
  { value: 'rw', label: 'Ikinyarwanda' },
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
] as const;

interface LanguagePickerProps {
  onChange: (language: Language) => void;
}

export function LanguagePicker({ onChange }: LanguagePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <SegmentedControl
      label={t('common.language')}
      options={options}
      value={language}
      onChange={onChange}
    />
  );
}
