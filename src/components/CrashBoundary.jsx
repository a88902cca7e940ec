import { Component } from 'react';

/** Shows `Fallback` in place of children that threw while rendering. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { Fallback, children } = this.props;
    if (!this.state.hasCrashed) return children;
    return <Fallback onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
