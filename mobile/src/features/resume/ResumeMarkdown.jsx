import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { createStyleHook, SPACING, TYPOGRAPHY } from '../../theme';

// An image would make the phone fetch an address from the text.
const markdownParser = MarkdownIt({ breaks: true }).disable(['image', 'link', 'autolink']);

export function ResumeMarkdown({ markdown }) {
  const styles = useStyles();
  return (
    <Markdown markdownit={markdownParser} style={styles}>
      {markdown}
    </Markdown>
  );
}

const useStyles = createStyleHook(({ colors }) => {
  const inset = { backgroundColor: colors.inset, borderColor: colors.border };
  const subheading = { ...TYPOGRAPHY.label, color: colors.text, marginVertical: SPACING.xs };
  return {
    body: { ...TYPOGRAPHY.small, lineHeight: 22, color: colors.secondary },
    heading1: { ...TYPOGRAPHY.title, color: colors.text, marginBottom: SPACING.xs },
    heading2: {
      ...TYPOGRAPHY.strong,
      color: colors.accent,
      marginTop: SPACING.lg,
      marginBottom: SPACING.xs,
      paddingBottom: SPACING.xs,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    heading3: subheading,
    heading4: subheading,
    list_item: { marginVertical: SPACING.xxs },
    bullet_list_icon: { marginLeft: 0, marginRight: SPACING.sm },
    hr: { backgroundColor: colors.border },
    blockquote: inset,
    code_inline: inset,
    code_block: inset,
    fence: inset,
  };
});
