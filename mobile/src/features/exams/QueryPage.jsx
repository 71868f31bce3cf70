import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';

/** The page that a screen shows while `query` is loading or has failed. */
export function QueryPage({ query }) {
  return (
    <Page>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
