import {Component, type ReactNode} from 'react';

import {reportError} from '../utils/crashReports';

interface Props {
    children: ReactNode;
    fallback: (retry: () => void) => ReactNode;
}

/** React offers this to classes alone. */
export class ErrorBoundary extends Component<Props, {failed: boolean}> {
    state = {failed: false};

    static getDerivedStateFromError(): {failed: boolean} {
        return {failed: true};
    }

    componentDidCatch(error: Error): void {
        reportError(error);
    }

    render(): ReactNode {
        return this.state.failed ? this.props.fallback(() => this.setState({failed: false})) : this.props.children;
    }
}
