import { Component, type ReactNode } from "react";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/illustration";
import { Screen, ScreenBody, ScreenFooter } from "../ui/screen";

interface ErrorBoundaryProps {
  /** `hasRecovered` is true once the user has left the recovery screen. */
  children: (hasRecovered: boolean) => ReactNode;
}

interface ErrorBoundaryState {
  status: "healthy" | "failed" | "recovered";
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { status: "healthy" };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { status: "failed" };
  }

  override render(): ReactNode {
    const { status } = this.state;
    if (status !== "failed") return this.props.children(status === "recovered");
    return (
      <Screen>
        <ScreenBody>
          <EmptyState
            illustration="boiled-over"
            title="Something boiled over"
            message="That was our fault. Your kitchen is as you left it, and any timers are still running."
          />
        </ScreenBody>
        <ScreenFooter>
          <Button label="Back to Home" onPress={() => this.setState({ status: "recovered" })} />
        </ScreenFooter>
      </Screen>
    );
  }
}
