import type { Bounds } from '../../../../domain/schemas/city';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact } from '../../../components/layout/containers';
import { useCity } from '../../../store/queries/city';
import { admin } from '../../../utils/strings/admin';
import { staffText } from '../../../utils/strings/staff';
import { Page } from '../../shared/page/Page';

const text = admin.city;

/** The city's details, as an auditor reads them. */
export function CityFacts() {
  const strings = useStrings();
  const { name, utility, helpline, currency, timeZone, unit, languages, bounds } = useCity();
  return (
    <Page>
      <Card title={name}>
        <Fact name={text.utility} value={utility ?? admin.notSet} />
        <Fact name={text.helpline} value={helpline ?? admin.notSet} />
        <Fact name={text.currency} value={currency} />
        <Fact name={text.timeZone} value={timeZone} />
        <Fact name={text.unit} value={strings.units[unit]} />
        <Fact
          name={text.languages}
          value={languages.map((language) => staffText.desk.languages[language]).join(', ')}
        />
      </Card>
      <Card title={text.bounds}>
        {(Object.keys(text.sides) as (keyof Bounds)[]).map((side) => (
          <Fact key={side} name={text.sides[side]} value={String(bounds[side])} />
        ))}
      </Card>
    </Page>
  );
}
