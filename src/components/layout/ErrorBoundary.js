import {Component} from 'react';

/** After a render error, shows `Fallback`, whose `onRestart` mounts `children` afresh. */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    const {Fallback, children} = this.props;
    return this.state.hasError ? (
      <Fallback onRestart={() => this.setState({hasError: false})} />
    ) : (
      children
    );
  }
}

export default ErrorBoundary;
