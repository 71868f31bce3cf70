import { Page } from '../../components/Page';
import { useSectionRoutes } from '../../navigation/routes';
import { SectionRows } from '../../navigation/SectionRows';
import { SECTIONS } from '../../navigation/sections';
import { RecentCareerRecords } from '../interview';

export function HubScreen({ route }) {
  const { id } = SECTIONS.find((section) => section.hubName === route.name);
  const needsConnection = useSectionRoutes(id).some((entry) => entry.needsConnection);
  return (
    <Page needsConnection={needsConnection}>
      <SectionRows section={id} />
      {id === 'career' && <RecentCareerRecords />}
    </Page>
  );
}
