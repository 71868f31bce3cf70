import { Page } from './Page';
import { ErrorView, QueryView } from './QueryView';

/** The page of a `query` that has no record to show: it is loading, has failed, or found none. */
export function QueryPage({ query }) {
  return (
    <Page>
      <QueryView query={query}>{() => <ErrorView error={{ code: 'not_found' }} />}</QueryView>
    </Page>
  );
}
