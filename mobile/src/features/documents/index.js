import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';

import { DocumentFormScreen } from './DocumentFormScreen';
import { ContractListScreen, DocumentListScreen } from './DocumentListScreen';
import { DocumentScreen } from './DocumentScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';

export const documentsFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'Documents',
      component: DocumentListScreen,
      titleKey: 'documents.title',
      descriptionKey: 'documents.description',
      section: 'aid',
      order: 20,
      icon: FileText,
      hue: 'info',
    },
    {
      name: 'Contracts',
      component: ContractListScreen,
      titleKey: 'documents.contracts.title',
      descriptionKey: 'documents.contracts.description',
      section: 'enterprise',
      order: 40,
      icon: FilePenLine,
      hue: 'info',
      roles: ['admin'],
    },
    { name: 'DocumentForm', component: DocumentFormScreen, titleKey: 'documents.title' },
    { name: 'Document', component: DocumentScreen, titleKey: 'documents.title' },
  ],
};
