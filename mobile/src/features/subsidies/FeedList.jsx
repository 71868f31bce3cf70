import HandCoins from 'lucide-react-native/icons/hand-coins';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Receipt from 'lucide-react-native/icons/receipt';
import Rocket from 'lucide-react-native/icons/rocket';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { Touchable } from '../../components/Touchable';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { SPACING } from '../../theme';

const TOPIC_STYLES = {
  startup: { icon: Rocket, hue: 'pink' },
  subsidy: { icon: HandCoins, hue: 'accent' },
  employment: { icon: Users, hue: 'info' },
  tax: { icon: Receipt, hue: 'teal' },
};

const FEED_QUERY = { collection: 'FeedPost', orderBy: ['createdAt', 'desc'] };

/** Returns the post's `title`, `summary` and `body` in the app's language, and its `caption`. */
export function usePostText(post) {
  const { t } = useTranslation();
  const { formatTimestamp, localizeText } = useFormat();
  const localizeWithFallback = (text) => localizeText(text) || text.zh;
  const date = post.isPending ? t('common.pendingSync') : formatTimestamp(post.createdAt);
  return {
    title: localizeWithFallback(post.title),
    summary: localizeWithFallback(post.summary),
    body: localizeWithFallback(post.body),
    caption: `${t(`subsidies.feed.topics.${post.topic}`)} · ${post.kind === 'guide' ? t('subsidies.feed.guide') : date}`,
  };
}

function PostRow({ post, onPress }) {
  const { title, summary, caption } = usePostText(post);
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Row>
        <Column gap="xs" isFlexible>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" tone="secondary" numberOfLines={2}>
            {summary}
          </AppText>
          <AppText variant="caption" tone="tertiary">
            {caption}
          </AppText>
        </Column>
        <IconTile {...TOPIC_STYLES[post.topic]} size={56} />
      </Row>
    </Touchable>
  );
}

/** The feed as a whole page, newest first. It takes ListPage's props. */
export function FeedList(pageProps) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <ListPage
      list={useRecords(FEED_QUERY)}
      renderRow={(post) => (
        <PostRow post={post} onPress={() => openRoute('FeedPost', { postId: post.id })} />
      )}
      empty={{
        icon: Newspaper,
        title: t('subsidies.feed.emptyTitle'),
        message: t('subsidies.feed.emptyMessage'),
      }}
      {...pageProps}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
