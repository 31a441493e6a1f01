import { useState } from 'react';
import { FilterTabs } from '../../components/FilterTabs';
import { Placard } from '../../components/states';
import { useLatestRequest, useRequests } from '../../store/requests';
import { strings } from '../../utils/strings';
import { ListPage } from '../common/ListPage';
import { RequestRow } from '../common/RequestRow';
import { RequestTankerButton } from './RequestTankerButton';

const filters = [
  { value: undefined, label: strings.filters.all, empty: strings.request.none },
  { value: 'open', label: strings.filters.open, empty: strings.request.noneOpen },
  { value: 'closed', label: strings.filters.closed, empty: strings.request.noneClosed },
] as const;

export function RequestsScreen() {
  const [filter, setFilter] = useState<(typeof filters)[number]>(filters[0]);
  const latest = useLatestRequest().data;
  return (
    <ListPage
      top={
        <FilterTabs
          options={filters.map((value) => ({ value, label: value.label }))}
          value={filter}
          onChange={setFilter}
        />
      }
      name={filter.value}
      list={useRequests({ state: filter.value })}
      row={(id) => <RequestRow id={id} />}
      empty={<Placard picture="list" title={filter.empty} body={strings.request.noneBody} />}
      footer={latest?.closedAt !== null && <RequestTankerButton latest={latest} />}
    />
  );
}
