import { Component } from "react";
import EmptyState from "./EmptyState";
import { Screen } from "./Layout";

/** Keeps a crash inside one screen. With `onBack` the button leaves the screen; without, it draws it afresh. */
export default class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { children, onBack } = this.props;
    if (!this.state.crashed) return children;
    return (
      <Screen>
        <EmptyState
          icon="warning-outline"
          title="This screen ran into a problem"
          message="Your saved shots and poses are still on this device."
          actionLabel={onBack ? "Go back" : "Try again"}
          onAction={onBack ?? (() => this.setState({ crashed: false }))}
        />
      </Screen>
    );
  }
}
