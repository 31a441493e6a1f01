import type { Language } from '../../../../domain/words';
import { Choices } from '../../../components/controls/Choices';
import { useCity } from '../../../store/queries/city';
import { staffText } from '../../../utils/strings/staff';

interface Props {
  /** With none, it is the city's first. */
  value: Language | null | undefined;
  onChange(language: Language): void;
  error?: string;
}

/** The language of a caller's or a driver's texts, where the city has a choice. */
export function TheirLanguage({ value, ...field }: Props) {
  const text = staffText.desk;
  const { languages } = useCity();
  if (languages.length < 2) return null;
  return (
    <Choices
      {...field}
      label={text.theirLanguage}
      options={languages.map((language) => ({ value: language, label: text.languages[language] }))}
      value={languages.find((language) => language === value) ?? languages[0]}
    />
  );
}
