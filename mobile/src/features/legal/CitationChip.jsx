import { formatCitation, GUIDING_CASE_SLUG } from '@xincheng/domain';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Gavel from 'lucide-react-native/icons/gavel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CitationSheet } from './CitationSheet';
import { Chip } from '../../components/Chip';

/** A citation of the statute library, which opens its summary in a sheet. */
export function CitationChip(citation) {
  const { i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={formatCitation(citation, i18n.language)}
        icon={citation.statuteSlug === GUIDING_CASE_SLUG ? Gavel : BookOpenText}
        onPress={() => setIsOpen(true)}
      />
      <CitationSheet citation={citation} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
