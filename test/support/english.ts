/** What stays in Latin letters on an Urdu screen: the test city's own names, the map's scale and credit and the switch. */
const NAMES =
  /Karachi|NIPA|Sakhi Hassan|Gulshan-e-Iqbal|Clifton|Far Desert|East|West|Rs|km|[A-Z]+-\d+|OpenStreetMap|Leaflet|English/g;

export const englishIn = (text) => text.replace(NAMES, '').match(/[a-z]{2,}/gi) ?? [];
