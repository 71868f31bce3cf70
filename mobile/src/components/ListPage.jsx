import { FlatList, View } from 'react-native';

import { useCurrentRoute } from '../navigation/routes';
import { createStyleHook, RADII, SPACING } from '../theme';
import { Column, Divider } from './Layout';
import { PageScrollView } from './Page';
import { PageFrame, useContentStyle } from './PageFrame';
import { EmptyView, LoadingRows, QueryView } from './QueryView';
import { SyncNotice } from './SyncNotice';

/**
 * A screen with a virtualised list whose rows share one card. `list` is the result of `useRecords`,
 * `empty` holds EmptyView's props, and `children` go above the list. With `getGroupKey`, each run
 * of equal keys is a card below `renderGroupHeader(key)`. It takes PageFrame's props.
 */
export function ListPage({
  list,
  renderRow,
  getGroupKey = () => null,
  renderGroupHeader,
  empty,
  needsConnection,
  children,
  ...frameProps
}) {
  const styles = useStyles();
  const route = useCurrentRoute();
  const contentStyle = useContentStyle(Boolean(frameProps.footer));
  const { records } = list;

  function renderItem({ item, index }) {
    const groupKey = getGroupKey(item);
    const isFirst = index === 0 || getGroupKey(records[index - 1]) !== groupKey;
    const isLast = index === records.length - 1 || getGroupKey(records[index + 1]) !== groupKey;
    return (
      <>
        {isFirst && renderGroupHeader && (
          <View style={styles.groupHeader}>{renderGroupHeader(groupKey)}</View>
        )}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {!isFirst && <Divider />}
          {renderRow(item)}
        </View>
      </>
    );
  }

  return (
    <PageFrame {...frameProps}>
      <FlatList
        data={records}
        keyExtractor={(record) => record.id}
        renderItem={renderItem}
        renderScrollComponent={(props) => <PageScrollView {...props} />}
        onEndReached={list.loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Column style={children ? styles.header : styles.emptyHeader}>
            <SyncNotice needsConnection={needsConnection ?? route.needsConnection} />
            {children}
          </Column>
        }
        ListEmptyComponent={
          <QueryView query={list}>{() => (empty ? <EmptyView {...empty} /> : null)}</QueryView>
        }
        ListFooterComponent={list.hasMore ? <LoadingRows rowCount={1} /> : null}
      />
    </PageFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { marginBottom: SPACING.md },
  emptyHeader: { marginBottom: SPACING.sm },
  groupHeader: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    marginBottom: SPACING.md,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
