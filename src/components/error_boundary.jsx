import {Component} from 'react';
import {FailureState} from './empty_state';

/** Replaces children that threw while rendering with a screen that remounts them. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureState
        title="Something went wrong"
        text="Jotfold couldn’t show this screen. Your saved notes are safe."
        onRetry={() => this.setState({hasError: false})}
      />
    );
  }
}
