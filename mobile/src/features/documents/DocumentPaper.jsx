import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SurfaceCard } from '../../components/SurfaceCard';
import { RADII, SPACING } from '../../theme';

// React Native has no first-line indent, so a paragraph starts with two ideographic spaces.
const PARAGRAPH_INDENT = '\u3000\u3000';

const styles = StyleSheet.create({
  paper: { gap: SPACING.xs, padding: 20, borderRadius: RADII.control },
  title: { marginTop: SPACING.sm, marginBottom: SPACING.md },
  spaced: { marginTop: SPACING.md },
  text: { fontSize: 15, lineHeight: 26 },
});

const TEXT_PROPS_BY_STYLE = {
  title: { role: 'heading', variant: 'title', align: 'center', style: styles.title },
  heading: { role: 'heading', variant: 'strong', style: styles.spaced },
  paragraph: { style: styles.text },
  line: { style: styles.text },
  signature: { align: 'right', style: [styles.text, styles.spaced] },
};

/** A document's blocks, laid out as in its Word file. */
export function DocumentPaper({ blocks }) {
  return (
    <SurfaceCard style={styles.paper}>
      {blocks.map(({ style, text }, index) => (
        <AppText key={index} selectable {...TEXT_PROPS_BY_STYLE[style]}>
          {style === 'paragraph' ? PARAGRAPH_INDENT + text : text}
        </AppText>
      ))}
    </SurfaceCard>
  );
}
