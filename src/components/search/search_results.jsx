import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react-lite';
import {formatCount} from '../../utils/pluralize';
import {ellipsizeText} from '../../utils/text';
import EmptyState, {FailureState} from '../empty_state';
import {useAnnouncement} from '../hooks/use_announcement';
import ResultList from './result_list';

const QUOTED_QUERY_CHARACTER_LIMIT = 40;

function getEmptyState(session, folder) {
  const {kind, query, folderId} = session.result;
  const isInFolder = Boolean(folder) && folderId === folder.id;
  const scope = isInFolder ? ` in ${folder.name}` : '';
  const action = isInFolder && {
    title: 'Search all notes',
    onPress: () => session.setFolderId(null),
  };
  if (kind === 'recent') {
    return {
      icon: Search,
      title: 'Nothing to search yet',
      text: `Once you write a note${scope}, you can find it here by any of its words.`,
      action,
    };
  }
  const quotedQuery = `“${ellipsizeText(query, QUOTED_QUERY_CHARACTER_LIMIT)}”`;
  return {
    icon: SearchX,
    title: 'No matches',
    text: `No note${scope} contains ${quotedQuery}.`,
    action,
  };
}

/** The session's latest result: recent notes, matches, no match or a failure. */
function SearchResults({session, folder}) {
  const {result} = session;
  const matchCount = result?.noteSequences?.length;

  useAnnouncement(
    matchCount !== undefined && `${formatCount(matchCount, 'note')} found`,
  );

  if (session.hasFailed) {
    return (
      <FailureState
        title="Couldn’t search"
        onRetry={() => session.runSearch()}
      />
    );
  }
  if (!result) {
    return null;
  }
  if (result.notes.length === 0) {
    return <EmptyState {...getEmptyState(session, folder)} />;
  }
  return (
    <ResultList
      // A new search starts at the top; a refresh keeps the scroll offset.
      key={`${result.folderId} ${result.query}`}
      result={result}
      onEndReached={() => session.loadNextPage()}
    />
  );
}

export default observer(SearchResults);
