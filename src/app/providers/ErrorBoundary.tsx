import {Component, type ReactNode} from 'react';

interface ErrorBoundaryProps {
  /** `restart` mounts `children` afresh. */
  renderFallback: (restart: () => void) => ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** An uncaught render error would end the process, and the engine with it. React logs the error. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({hasError: false}))
      : this.props.children;
  }
}
