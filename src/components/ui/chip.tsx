import type { ReactElement } from "react";
import { Panel } from "./panel";
import { Text } from "./text";
import { TONES, type Tone } from "./tones";

export function Chip({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <Panel tone={tone} className="min-h-6 justify-center rounded-chip px-2.5 py-0.5">
      <Text variant="chip" color={TONES[tone].foreground} className="text-center">
        {label}
      </Text>
    </Panel>
  );
}
