import {Component, type ReactNode} from 'react';

import {logCrash} from '../redux/features/app/crashes';

interface Props {
  fallback?: (reset: () => void) => ReactNode;
  onCrash?: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  override componentDidCatch(error: unknown): void {
    logCrash(error);
    this.props.onCrash?.();
  }

  override render(): ReactNode {
    const {fallback, children} = this.props;
    return this.state.crashed ? fallback?.(() => this.setState({crashed: false})) : children;
  }
}
