import type { Language } from '../../../../domain/words';
import { Button, type ButtonProps } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Stack } from '../../../components/layout/containers';
import { loadLanguage, useLanguage } from '../../../store/language/language';
import { languageNames } from '../../../utils/strings/language';
import { useAction } from '../page/useAction';

interface Props extends Pick<ButtonProps, 'kind'> {
  /** The city's. */
  listed: Language[] | undefined;
  onChoose(language: Language): void;
}

/** Offers the language that is not on screen, where the city has one. */
export function LanguageSwitch({ listed, kind, onChoose }: Props) {
  const { language } = useLanguage();
  const action = useAction();
  const other = listed && listed.length > 1 && listed.find((each) => each !== language);
  if (!other) return null;
  return (
    <Stack gap={4} style={{ flexShrink: 1 }}>
      <Button
        kind={kind}
        icon="language"
        label={languageNames[other]}
        busy={action.isBusy}
        onPress={() => action.run(() => loadLanguage(other).then(() => onChoose(other)))}
      />
      <Notice message={action.error} />
    </Stack>
  );
}
