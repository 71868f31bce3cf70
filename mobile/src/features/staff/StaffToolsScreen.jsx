import { Page } from '../../components/Page';
import { SectionRows } from '../../navigation/SectionRows';

export function StaffToolsScreen() {
  return (
    <Page>
      <SectionRows section="staff" />
    </Page>
  );
}
