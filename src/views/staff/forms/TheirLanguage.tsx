import type { Language } from '../../../../domain/words';
import { Choices } from '../../../components/controls/Choices';
import { Fact } from '../../../components/layout/containers';
import { useCity } from '../../../store/queries/city';
import { useIsReadOnly } from '../../../store/queries/role';
import { wantedOrFirst } from '../../../utils/records/lists';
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
  const isReadOnly = useIsReadOnly();
  const chosen = wantedOrFirst(languages, (language) => language === value);
  if (!chosen || languages.length < 2) return null;
  if (isReadOnly) return <Fact name={text.theirLanguage} value={text.languages[chosen]} />;
  return (
    <Choices
      {...field}
      label={text.theirLanguage}
      options={languages.map((language) => ({ value: language, label: text.languages[language] }))}
      value={chosen}
    />
  );
}
