import { Component } from 'react';
import { EmptyState } from '../States';

export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title="Doorsill hit a problem"
        message="Your payments and records are safe. Nothing is ever charged twice because of this."
        action={{ label: 'Try again', icon: 'refresh', onPress: () => this.setState({ crashed: false }) }}
      />
    );
  }
}
