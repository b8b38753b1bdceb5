import {Component, type ReactNode} from 'react';

interface Props {
  fallback: (reset: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  override render(): ReactNode {
    const {fallback, children} = this.props;
    return this.state.crashed ? fallback(() => this.setState({crashed: false})) : children;
  }
}
