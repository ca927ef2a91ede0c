import {FailureState} from '../../components/empty_state';

const MESSAGES = {
  failed: {
    title: 'Couldn’t open your notes',
    text: 'They haven’t been changed or deleted. Check that your phone has free space, then try again.',
  },
  newerSchema: {
    title: 'Update Jotfold to continue',
    text: 'Your notes were saved by a newer version of Jotfold. They haven’t been changed.',
  },
};

export default function StartFailureScreen({startState, onRetry}) {
  return <FailureState {...MESSAGES[startState]} onRetry={onRetry} />;
}
