import type { ReactElement } from "react";
import { MatchView } from "@/components/pick/match-view";
import { NoMatchView } from "@/components/pick/no-match-view";
import { Screen } from "@/components/ui/screen";
import { useStateOrGoBack } from "@/hooks/use-state-or-go-back";
import { selectPickOutcome } from "@/store/picking/picking-selectors";

export function PickScreen(): ReactElement {
  const outcome = useStateOrGoBack(selectPickOutcome);
  return (
    <Screen hasHero>
      {outcome?.type === "match" && <MatchView candidate={outcome.candidate} />}
      {outcome?.type === "noMatch" && <NoMatchView offer={outcome.offer} />}
    </Screen>
  );
}
