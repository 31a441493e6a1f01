/** A scrape's text, and its values by their names with their labels, such as `tanker_open_requests{hydrant="nipa"}`. */
export async function scrape(url, token) {
  const response = await fetch(`${url}/metrics`, { headers: { authorization: `Bearer ${token}` } });
  const text = await response.text();
  const samples = [...text.matchAll(/^(\w\S*) (\S+)$/gm)];
  const values = Object.fromEntries(samples.map(([, name, value]) => [name, Number(value)]));
  return { status: response.status, type: response.headers.get('content-type'), text, values };
}
