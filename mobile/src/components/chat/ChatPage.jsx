import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { Column } from '../Layout';
import { PageFrame } from '../PageFrame';
import { LoadingRows, QueryView } from '../QueryView';
import { SyncNotice } from '../SyncNotice';

/**
 * A conversation. `list` is the result of `useRecords`, newest first. `children` are pinned above
 * it, `welcome` shows while it is empty, and `footer` holds the ChatComposer.
 */
export function ChatPage({ list, renderMessage, welcome, children, ...frameProps }) {
  return (
    <PageFrame {...frameProps}>
      <Column gap="sm" style={styles.pinned}>
        <SyncNotice needsConnection />
        {children}
      </Column>
      {list.records.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.messages}>
          <QueryView query={list}>{() => welcome}</QueryView>
        </ScrollView>
      ) : (
        <FlatList
          inverted
          data={list.records}
          keyExtractor={(message) => message.id}
          renderItem={({ item }) => renderMessage(item)}
          onEndReached={list.loadMore}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.messages, styles.topAligned]}
          ListFooterComponent={list.hasMore ? <LoadingRows rowCount={1} /> : null}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  messages: { gap: SPACING.md, padding: SPACING.lg },
  // The list is inverted, so its end is the top of the screen.
  topAligned: { flexGrow: 1, justifyContent: 'flex-end' },
});
