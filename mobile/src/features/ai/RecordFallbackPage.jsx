import { Page } from '../../components/Page';
import { ErrorView, QueryView } from '../../components/QueryView';

/** The page of a `useRecord` result without a record: loading, failed or deleted. */
export function RecordFallbackPage({ query }) {
  return (
    <Page>
      <QueryView query={query}>{() => <ErrorView error={{ code: 'not_found' }} />}</QueryView>
    </Page>
  );
}
