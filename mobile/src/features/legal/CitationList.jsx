import { getCitationId } from '@xincheng/domain';
import { StyleSheet } from 'react-native';

import { CitationChip } from './CitationChip';
import { Row } from '../../components/Layout';
import { SPACING } from '../../theme';

/** Wrapping CitationChips. `citations` are `[{ statuteSlug, articleNumber }]`. */
export function CitationList({ citations }) {
  return (
    <Row gap="none" isWrapping style={styles.list}>
      {citations.map((citation) => (
        <CitationChip key={getCitationId(citation)} {...citation} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { columnGap: SPACING.sm, rowGap: SPACING.xs },
});
