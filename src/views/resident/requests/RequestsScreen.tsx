import { useState } from 'react';
import { FilterTabs } from '../../../components/controls/FilterTabs';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { useLatestRequest, useRequests } from '../../../store/queries/requests';
import { ListPage } from '../../shared/page/ListPage';
import { RequestRow } from '../../shared/requests/RequestRow';
import { RequestTankerButton } from './RequestTankerButton';

export function RequestsScreen() {
  const strings = useStrings();
  const filters = [
    { value: undefined, label: strings.filters.all, empty: strings.request.none },
    { value: 'open', label: strings.filters.open, empty: strings.request.noneOpen },
    { value: 'closed', label: strings.filters.closed, empty: strings.request.noneClosed },
  ] as const;
  const [state, setState] = useState<(typeof filters)[number]['value']>();
  const filter = filters.find(({ value }) => value === state) ?? filters[0];
  const latest = useLatestRequest().data;
  const body = latest && state === 'open' ? strings.request.noneOpenBody : strings.request.noneBody;
  return (
    <ListPage
      top={<FilterTabs options={filters} value={state} onChange={setState} />}
      name={state}
      list={useRequests({ state })}
      row={(id) => <RequestRow id={id} />}
      empty={<EmptyState picture="list" title={filter.empty} body={body} />}
      footer={latest?.closedAt !== null && <RequestTankerButton latest={latest} />}
    />
  );
}
