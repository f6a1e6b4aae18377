import type { ReactElement } from "react";
import { MatchView } from "@/components/pick/match-view";
import { NoMatchView } from "@/components/pick/no-match-view";
import { Screen } from "@/components/ui/screen";
import { useScreenState } from "@/hooks/use-screen-state";
import { selectPickOutcome } from "@/store/picking/picking-selectors";

export function PickScreen(): ReactElement {
  const outcome = useScreenState(selectPickOutcome);
  return (
    <Screen hasHero>
      {outcome?.type === "match" && <MatchView candidate={outcome.candidate} />}
      {outcome?.type === "noMatch" && <NoMatchView offer={outcome.offer} />}
    </Screen>
  );
}
