import { Component } from "react";
import { View } from "react-native";
import { reportError } from "../utils/crashes/crashReports";
import EmptyState from "./states/EmptyState";

/** Offers a way back instead of a blank screen. `onLeave` runs before the content is drawn again. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    reportError(error, "render");
  }

  recover = () => {
    this.props.onLeave?.();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View className="flex-1 bg-paper">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your favourites and requests are safe."
          action={{ label: this.props.onLeave ? "Go back" : "Try again", onPress: this.recover }}
        />
      </View>
    );
  }
}
