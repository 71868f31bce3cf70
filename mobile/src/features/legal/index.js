import en from './locales/en.json';
import zh from './locales/zh.json';

export { CitationChip } from './CitationChip';
export { CitationList } from './CitationList';
export { LegalNotice } from './LegalNotice';

export const legalFeature = { translations: { zh, en }, routes: [] };
