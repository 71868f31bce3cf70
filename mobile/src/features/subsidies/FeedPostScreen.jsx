import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePostText } from './FeedList';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { HeroCard } from '../../components/HeroCard';
import { Column } from '../../components/Layout';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ErrorView, QueryView } from '../../components/QueryView';
import { useProfile } from '../../data/use-profile';
import { useRecord } from '../../data/use-records';
import { useServices } from '../../services/context';
import { SPACING } from '../../theme';

const HEADING_PREFIX = '# ';

function PostLine({ line }) {
  if (!line.startsWith(HEADING_PREFIX)) {
    return (
      <AppText tone="secondary" selectable style={styles.paragraph}>
        {line}
      </AppText>
    );
  }
  return (
    <AppText role="heading" variant="heading" style={styles.heading}>
      {line.slice(HEADING_PREFIX.length)}
    </AppText>
  );
}

function PostContent({ post }) {
  const { t } = useTranslation();
  const { browser } = useServices();
  const { title, summary, body, caption } = usePostText(post);
  const lines = body.split('\n').filter((line) => line.trim());
  return (
    <>
      <HeroCard label={caption} caption={summary}>
        <AppText role="heading" variant="title" tone="onHero">
          {title}
        </AppText>
      </HeroCard>
      <Column gap="sm" style={styles.body}>
        {lines.map((line, index) => (
          <PostLine key={index} line={line} />
        ))}
      </Column>
      {Boolean(post.sourceUrl) && (
        <Button
          variant="tonal"
          icon={ExternalLink}
          label={t('subsidies.source.open')}
          onPress={() => browser.openPage(post.sourceUrl)}
        />
      )}
      <Footnote>{t('subsidies.feed.footnote')}</Footnote>
    </>
  );
}

export function FeedPostScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const { postId } = route.params;
  const query = useRecord('FeedPost', postId);
  const { record: post } = query;
  const isEditable = role === 'adviser' && post?.kind === 'news';
  const deleteButton = (
    <DeleteRecordButton
      collection="FeedPost"
      recordId={postId}
      title={t('subsidies.staff.deleteTitle')}
      message={t('subsidies.staff.deleteMessage')}
    />
  );
  const editButton = (
    <Button
      variant="tonal"
      icon={Pencil}
      label={t('common.edit')}
      onPress={() => navigation.navigate('FeedPostForm', { post })}
    />
  );
  return (
    <Page action={isEditable && deleteButton} footer={isEditable && editButton}>
      <QueryView query={query}>
        {() => (post ? <PostContent post={post} /> : <ErrorView error={{ code: 'not_found' }} />)}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
  heading: { marginTop: SPACING.md },
  paragraph: { lineHeight: 27 },
});
