import { getInitialDocumentFields } from '@xincheng/domain';

import { DocumentEditor } from './DocumentEditor';
import { Page } from '../../components/Page';
import { LoadingRows } from '../../components/QueryView';
import { getToday } from '../../data/clock';
import { useProfile } from '../../data/use-profile';
import { useCompany } from '../company';

/** Starts a document of `template`. With `documentId` and its saved `fields`, edits that one. */
export function DocumentFormScreen({ navigation, route }) {
  const { template, documentId, fields } = route.params;
  const profile = useProfile();
  const { company, isLoading } = useCompany();
  if (isLoading) {
    return (
      <Page>
        <LoadingRows />
      </Page>
    );
  }

  const prefills = {
    today: getToday(),
    userName: profile.displayName,
    gender: profile.gender,
    birthDate: profile.birthDate,
    cityCode: company?.cityCode ?? profile.cityCode,
    companyName: company?.name,
    creditCode: company?.creditCode,
  };
  const showDocument = (savedId) =>
    documentId ? navigation.goBack() : navigation.replace('Document', { documentId: savedId });
  return (
    <DocumentEditor
      template={template}
      documentId={documentId}
      initialFields={{ ...getInitialDocumentFields(template, prefills), ...fields }}
      onSaved={showDocument}
    />
  );
}
