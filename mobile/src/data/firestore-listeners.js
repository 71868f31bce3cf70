import { LIMITS } from '@xincheng/domain';
import {
  collection,
  doc,
  endAt,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

/** Reports only what the server confirmed: Firestore's own cache is empty after every launch. */
function listenToServer(target, onData, onError) {
  return onSnapshot(
    target,
    { includeMetadataChanges: true },
    (snapshot) => {
      const documents = snapshot.docs ?? (snapshot.exists() ? [snapshot] : []);
      if (!snapshot.metadata.fromCache) onData(documents);
      else if (documents.length === 0) onError('unreachable');
    },
    (error) => onError(error.code === 'permission-denied' ? 'forbidden' : 'internal'),
  );
}

function listenToDocument(db, recordQuery, { onData, onError }) {
  const reference = doc(db, recordQuery.collection, recordQuery.id);
  const stop = listenToServer(reference, (documents) => onData(documents, false), onError);
  return { stop, loadMore() {} };
}

/**
 * Listens to a query page by page. The last page has a limit and each earlier page has fixed
 * cursors, so that all pages stay live and no document falls between two of them.
 */
function listenToPages(db, recordQuery, { onData, onError }) {
  const { filters = [], orderBy: order, pageSize = LIMITS.pageSize } = recordQuery;
  const baseQuery = query(
    collection(db, recordQuery.collection),
    ...filters.map((filter) => where(...filter)),
    ...(order ? [orderBy(...order)] : []),
  );
  const pages = [];
  const hasMorePages = () => pages.at(-1).documents?.length >= pageSize;

  function listenToPage(page, endConstraint) {
    const startConstraints = page.startCursor ? [startAfter(page.startCursor)] : [];
    function handleDocuments(documents) {
      page.documents = documents;
      if (pages.some((otherPage) => !otherPage.documents)) return;
      // A document that moves between pages can be in two of them until both have reported.
      const allDocuments = pages.flatMap((otherPage) => otherPage.documents);
      const documentsById = new Map(allDocuments.map((document) => [document.id, document]));
      onData([...documentsById.values()], hasMorePages());
    }
    const pageQuery = query(baseQuery, ...startConstraints, endConstraint);
    page.stop = listenToServer(pageQuery, handleDocuments, onError);
  }

  function appendPage(startCursor) {
    pages.push({ startCursor });
    listenToPage(pages.at(-1), limit(pageSize));
  }

  function loadMore() {
    if (!hasMorePages()) return;
    const lastPage = pages.at(-1);
    const cursor = lastPage.documents.at(-1);
    lastPage.stop();
    listenToPage(lastPage, endAt(cursor));
    appendPage(cursor);
  }

  appendPage(null);
  return { loadMore, stop: () => pages.forEach((page) => page.stop()) };
}

/** Listens to the document or the list that `recordQuery` names. Returns `{ loadMore, stop }`. */
export function listenToRecords(db, recordQuery, handlers) {
  const listen = recordQuery.id ? listenToDocument : listenToPages;
  return listen(db, recordQuery, handlers);
}
