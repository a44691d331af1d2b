import { SearchField } from '../../../components';

/** `search` comes from `useClientSearch`. */
const ClientSearchField = ({ search }) =>
  search.hasClients && (
    <SearchField
      placeholder="Search name, phone or address"
      value={search.query}
      onFocus={search.buildIndex}
      onChangeText={search.setQuery}
    />
  );

export default ClientSearchField;
